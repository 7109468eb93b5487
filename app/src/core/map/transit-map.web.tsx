// react-native-maps has no web build.
export { DrawnMap as TransitMap } from './drawn-map';

export function useOnlineMap(): 'unsupported' {
  return 'unsupported';
}
