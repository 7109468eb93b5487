import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  Modal,
  Pressable,
  ScrollView,
  View,
  type ModalProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/core/strings';
import { radius, space, themedStyles } from '@/core/theme';
import { IconButton } from './button';
import { Text } from './text';

/** Without them, an iPhone turns upright for the sheet. */
const ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

export interface SheetProps {
  title: string;
  onClose(): void;
  /** Takes nearly the whole height, for a list that scrolls under a keyboard. */
  tall?: boolean;
  /** Stays in view while the rest scrolls. */
  foot?: ReactNode;
  children: ReactNode;
}

/** A rounded panel over the screen, shown for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  tall,
  foot,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[styles.backdrop, { paddingTop: top + space.m }]}
      >
        <Pressable
          accessible={false}
          focusable={false}
          onPress={onClose}
          style={styles.outside}
        />
        <View
          style={[
            styles.panel,
            tall ? styles.tall : { paddingBottom: bottom + space.m },
          ]}
        >
          <View style={styles.head}>
            <Text variant="heading" role="heading" aria-level={2}>
              {title}
            </Text>
            <IconButton
              icon={X}
              label={t('common.close')}
              ground="card"
              onPress={onClose}
            />
          </View>
          {tall ? (
            children
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {foot}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: '#00000080',
  },
  outside: { position: 'absolute', inset: 0 },
  panel: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '100%',
    paddingTop: space.m,
    paddingHorizontal: space.m,
    gap: space.s,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.ground,
  },
  tall: { flex: 1 },
  content: { gap: space.s },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.s,
  },
}));
