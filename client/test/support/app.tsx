import { act, configure, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'nativewind';
import 'react-native-css-interop/dist/runtime/components';
import styles from '../../.cache/phone-styles.json';
import { App } from '../../src/app';
import { navigationRef } from '../../src/navigation/use-go';
import { languageChosen, signedIn, signedOut } from '../../src/store/session/slice';
import { store } from '../../src/store/store';

/** What `server.mts` made. Test files share it, so they only add to it. */
export const scene = JSON.parse(process.env.TEST_SCENE);

StyleSheet.registerCompiled(styles);
configure({ asyncUtilTimeout: 60_000 });
// A real server answers when it does, not inside act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
afterEach(() => act(async () => void store.dispatch(signedOut())));

/** Starts the whole app, signed in as the actor if there is one. */
export async function openApp(actor?, language = 'en') {
  store.dispatch(languageChosen(language));
  if (actor) store.dispatch(signedIn(actor));
  render(<App />);
  await screen.findAllByRole('heading');
}

export function visit(name, params?) {
  return act(async () => navigationRef.navigate(name, params));
}
