import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { links } from '@/core/links';
import { t } from '@/core/strings';
import { space, themedStyles } from '@/core/theme';
import {
  IconButton,
  ModeSwitch,
  Text,
  type IconButtonProps,
} from '@/core/widgets';
import { useUpdateAvailable } from '@/features/sync';

/** The top of a tab: the mode switch, or a title in its place, and the gear. */
export function TabHeader({ title }: { title?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {title ? (
        <Text variant="title" role="heading" aria-level={1} style={styles.main}>
          {title}
        </Text>
      ) : (
        <ModeSwitch style={styles.main} />
      )}
      <SettingsButton ground="card" />
    </View>
  );
}

/** The gear, marked while a newer schedule waits. */
export function SettingsButton(
  look: Pick<IconButtonProps, 'ground' | 'style'>,
): ReactNode {
  const styles = useStyles();
  const updateAvailable = useUpdateAvailable();
  return (
    <View>
      <IconButton
        icon={Settings}
        label={t(
          updateAvailable ? 'common.settingsWithUpdate' : 'common.settings',
        )}
        onPress={() => router.push(links.settings)}
        {...look}
      />
      {updateAvailable && <View style={styles.mark} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  main: { flex: 1 },
  mark: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.ground,
    backgroundColor: colors.link,
    pointerEvents: 'none',
  },
}));
