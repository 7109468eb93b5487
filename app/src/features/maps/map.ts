// Apart from the index, which is in the web app's first script.
export { SystemMap } from './presentation/system-map';
