import { Linking } from 'react-native';
import type { LinkOpener } from '../domain/map-apps';

export const deviceLinks: LinkOpener = (url) => Linking.openURL(url);
