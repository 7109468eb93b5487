import { Linking } from 'react-native';

/** Opens the first link that an app takes; false where none does. */
export async function openFirst(urls: readonly string[]): Promise<boolean> {
  for (const url of urls) {
    // Only trying tells: `canOpenURL` denies installed apps on Android 11+.
    const opened = await Linking.openURL(url).then(
      () => true,
      () => false,
    );
    if (opened) return true;
  }
  return false;
}
