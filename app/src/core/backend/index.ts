export { fetchJson } from './fetch-json';
