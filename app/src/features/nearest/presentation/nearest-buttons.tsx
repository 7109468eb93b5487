import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isRefused } from '@/core/location';
import { t } from '@/core/strings';
import { Button } from '@/core/widgets';
import type { Nearest } from './use-nearest';

/** Nearest, which shrinks to a title once it shows, and the way back. */
export function NearestButtons({
  nearest: { access, mapped, shown, close },
  onFind,
}: {
  nearest: Nearest;
  onFind(): void;
}): ReactNode {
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
      {shown && (
        <Button
          small
          kind="link"
          label={t('nearest.allStations')}
          onPress={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ wide: { flexGrow: 1 } });
