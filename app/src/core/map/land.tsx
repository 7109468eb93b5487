import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles } from '@/core/theme';

/** The plain ground that a map lies on, and that shows until it is ready. */
export function Land({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().land, style]} />;
}

const useStyles = themedStyles((colors) => ({
  land: { flexGrow: 1, overflow: 'hidden', backgroundColor: colors.land },
}));
