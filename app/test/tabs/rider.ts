import { Platform } from 'react-native';
import { tap } from '../support/rider';

/** The tab bar makes a tab a button on iOS. */
export const showTab = (name: RegExp) =>
  tap(name, Platform.OS === 'ios' ? 'button' : 'tab');
