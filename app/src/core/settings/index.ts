export { loadSettings, settingsStore } from './settings-store';
