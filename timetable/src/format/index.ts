// What the compiler needs to write a schedule file.
export { foldWords, nameKey } from './fold';
export * from './header';
export * from './headsigns';
export { editionId, qualifiedId, stationId } from './ids';
export { packLane } from './lanes';
export { MODES, MODE_BITS, modeOf, type Mode, type Vehicle } from './modes';
export * from './packed';
export { packPath, unpackPath } from './paths';
export * from './rows';
export { FIRST_FORMAT, FORMAT_VERSION, INDEXES, TABLES } from './schema';
export { foldCode, searchCodes, searchTerms } from './search-keys';
export { runsOn } from './service';
export * from './transfers';
export * from './translations';
