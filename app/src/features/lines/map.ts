// Apart from the index, which is in the web app's first script.
export { LineMap } from './presentation/line-map';
