import type { ReactNode } from 'react';
import { Snackbar } from 'react-native-paper';
import { useNotice } from '@/core/notice';
import { radius, space, themedStyles, useColors } from '@/core/theme';
import { Text } from './text';

const SHOWN_MS = 6000;
/** Clears the tab bar and the line over it. */
const ABOVE_FOOT = 110;

/** Shows the latest notice. The root layout mounts it once. */
export function NoticeHost(): ReactNode {
  const notice = useNotice((state) => state.notice);
  const styles = useStyles();
  const colors = useColors();
  if (!notice) return null;
  const dismiss = (): void =>
    useNotice.setState((state) =>
      state.notice === notice ? { notice: null } : state,
    );
  return (
    <Snackbar
      key={notice.id}
      visible
      duration={SHOWN_MS}
      onDismiss={dismiss}
      action={notice.action && { ...notice.action, textColor: colors.link }}
      wrapperStyle={styles.place}
      style={styles.bar}
    >
      <Text variant="plain">{notice.text}</Text>
    </Snackbar>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { bottom: ABOVE_FOOT, maxWidth: 520, alignSelf: 'center' },
  bar: {
    margin: space.m,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
}));
