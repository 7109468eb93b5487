export { backendUrl } from './address';
export { fetchJson } from './fetch-json';
