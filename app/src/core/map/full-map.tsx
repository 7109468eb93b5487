import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/core/theme';
import { Ground } from '@/core/widgets';
import { Covered } from './covered';
import { useSize } from './use-size';

const WIDEST_HEADER = 440;
const USUAL_HEADER = { width: 0, height: 60 };

/** A map that takes the whole screen, under a header that floats. */
export function FullMap({
  header,
  children,
}: {
  header: ReactNode;
  children: ReactNode;
}): ReactNode {
  const [{ height }, onLayout] = useSize(USUAL_HEADER);
  const inset = useSafeAreaInsets().top;
  const top = inset + height;
  const covered = useMemo(() => ({ top, bottom: 0 }), [top]);
  return (
    <Ground style={styles.ground}>
      <View onLayout={onLayout} style={[styles.header, { top: inset }]}>
        {header}
      </View>
      <Covered value={covered}>{children}</Covered>
    </Ground>
  );
}

const styles = StyleSheet.create({
  ground: { paddingTop: 0 },
  header: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    maxWidth: WIDEST_HEADER,
    padding: space.s,
    gap: space.s,
    pointerEvents: 'box-none',
  },
});
