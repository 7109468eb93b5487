export * from './coverage';
export * from './departures';
export * from './empty-list';
export * from './ends';
export * from './places';
export * from './spans';
