import { useWindowDimensions } from 'react-native';

/** Room for the side bar, the queue, the conversation and the facts. */
const FACTS_BESIDE_FROM = 1220;

export function useFactsBeside(): boolean {
  return useWindowDimensions().width >= FACTS_BESIDE_FROM;
}
