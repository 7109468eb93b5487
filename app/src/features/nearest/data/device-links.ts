import { Linking } from 'react-native';
import type { LinkOpener } from '../domain/hand-off';

export const deviceLinks: LinkOpener = (url) => Linking.openURL(url);
