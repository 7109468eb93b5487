import type { DbMeta } from '@offline-transit/timetable/contract';
import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { downloadBytes } from '@/core/download';
import { sentences, sizeText, t } from '@/core/strings';
import { radius, space, themedStyles, useColors } from '@/core/theme';
import { Row } from '@/core/widgets';
import { checkPublished, useAssets, usePublished } from './map-state';

const want = (streetsWanted: boolean): void =>
  useAssets.setState({ streetsWanted });

function StreetsTick({ sizeBytes }: { sizeBytes: number }): ReactNode {
  const styles = useStyles();
  const { onFill } = useColors();
  const wanted = useAssets((assets) => assets.streetsWanted);
  useEffect(() => want(true), []);
  const title = t('maps.name.streets');
  const subtitle = t('maps.streetsPitch', { size: sizeText(sizeBytes) });
  return (
    <Row
      role="checkbox"
      aria-checked={wanted}
      aria-label={sentences(title, subtitle)}
      title={title}
      subtitle={subtitle}
      trailing={
        <View style={[styles.box, wanted && styles.ticked]}>
          {wanted && <Check size={20} strokeWidth={3} color={onFill} />}
        </View>
      }
      onPress={() => want(!wanted)}
      style={styles.card}
    />
  );
}

/**
 * Offers the street map, ticked, beside the first run's `schedule`. It downloads
 * once that is open.
 */
export function StreetsOffer({
  schedule,
}: {
  schedule: DbMeta | undefined;
}): ReactNode {
  const offer = usePublished((maps) => maps.streets);
  useEffect(() => void checkPublished(), [schedule]);
  return schedule && offer && <StreetsTick sizeBytes={downloadBytes(offer)} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderBottomWidth: 0,
    paddingHorizontal: space.m,
    paddingVertical: space.m,
  },
  box: {
    width: 28,
    height: 28,
    borderRadius: space.s,
    borderWidth: 2,
    borderColor: colors.secondary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ticked: { backgroundColor: colors.fill, borderColor: colors.fill },
}));
