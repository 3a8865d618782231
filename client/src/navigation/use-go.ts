import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import { useRole } from '../store/hooks';
import type { ScreenName, ScreenParams, StackParams } from './routes';
import { isTab } from './site-map';

export const navigationRef = createNavigationContainerRef<StackParams>();

type Go = <Name extends ScreenName>(name: Name, params?: ScreenParams[Name]) => void;

/** Opens a screen from anywhere, whether or not this role has it as a tab. */
export function useGo(): Go {
  const role = useRole();
  return (name, params) => {
    if (isTab(role, name))
      return navigationRef.dispatch(StackActions.popTo('Tabs', { screen: name, params }));
    // On a phone, the second tap of a double tap lands before the new screen has slid in.
    const top = navigationRef.getCurrentRoute();
    if (top?.name === name && shallowEqual(top.params, params)) return;
    navigationRef.dispatch(StackActions.push(name, params));
  };
}
