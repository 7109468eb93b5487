import type { ComponentType } from 'react';

/** Import each from `lucide-react-native/icons/<name>`, so that only it ships. */
export type Icon = ComponentType<{
  size?: number;
  color?: string;
  fill?: string;
  strokeWidth?: number;
}>;
