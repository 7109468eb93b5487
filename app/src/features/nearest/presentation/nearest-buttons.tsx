import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isRefused } from '@/core/location';
import { t } from '@/core/strings';
import { LARGE_TEXT_SCALE, useTextScale } from '@/core/theme';
import { Button, IconButton } from '@/core/widgets';
import type { Nearest } from './use-nearest';

/** Nearest, which shrinks to a title once it shows, and the way back. */
export function NearestButtons({
  nearest: { access, mapped, shown, close },
  onFind,
}: {
  nearest: Nearest;
  onFind(): void;
}): ReactNode {
  const large = useTextScale() > LARGE_TEXT_SCALE;
  const back = { label: t('nearest.allStations'), onPress: close };
  return (
    <>
      <Button
        small={mapped}
        kind={mapped ? 'quiet' : 'primary'}
        icon={LocateFixed}
        label={t('nearest.button')}
        disabled={isRefused(access)}
        onPress={onFind}
        style={!mapped && styles.wide}
      />
      {shown && !large && <Button small kind="link" {...back} />}
      {shown && large && <IconButton icon={List} ground="card" {...back} />}
    </>
  );
}

const styles = StyleSheet.create({ wide: { flexGrow: 1 } });
