export { AppTheme } from './app-theme';
export { brand } from './brand';
export * from './metrics';
export { TIME_FILLS, timeStep } from './palette';
export { useTextScale } from './text-scale';
export { themedStyles, useColors, useCramped } from './use-theme';
