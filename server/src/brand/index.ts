// What the web build and the phone's config take from here.
export { readColor } from './color';
export { pngOf } from './drawing';
export { artworkOf, phoneIcons } from './icons';
export { readIcon } from './read-icon';
export { webIconFiles } from './web-files';
