import { CommonActions, StackActions } from '@react-navigation/native';
import { isTab, stackOf } from './tabs';

/**
 * On a phone, a tab's first screen opens in its tab and all others on top of the current one. On the
 * desktop every screen is a new page, so the browser's Back button retraces the user's steps.
 */
export function goAction(name, params, { isDesktop, replace }) {
  if (isTab(name) && !isDesktop)
    return CommonActions.navigate(stackOf(name), { screen: name, params, pop: true });
  return replace ? StackActions.replace(name, params) : StackActions.push(name, params);
}
