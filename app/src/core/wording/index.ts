export * from './coverage';
export * from './departures';
export * from './places';
export * from './spans';
