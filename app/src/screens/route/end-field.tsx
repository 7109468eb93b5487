import {
  linesOf,
  type Mode,
  type Station,
} from '@offline-transit/timetable/queries';
import { useState, type ReactNode } from 'react';
import { spoken, t } from '@/core/strings';
import { TOUCH_TARGET, radius, space, themedStyles } from '@/core/theme';
import { useLinkParams } from '@/core/use-link-params';
import { Inline, LineChips, Tap, Text, chipsFitting } from '@/core/widgets';
import { lineName } from '@/core/wording';
import { StationPicker } from './picker/station-picker';

/** The letters that fit beside the label on a small phone. */
const CHIPS_ROOM = 22;

interface EndFieldProps {
  end: 'from' | 'to';
  mode: Mode | 'all';
  station: Station | undefined;
  onPick(station: Station): void;
}

/** One end of a journey, with the lines that tell it from its namesakes. */
export function EndField({
  end,
  mode,
  station,
  onPick,
}: EndFieldProps): ReactNode {
  const styles = useStyles();
  const [picking, setPicking] = useState(false);
  const { from, to } = useLinkParams();
  const label = t(`journeys.${end}`);
  const name = station?.name ?? t('journeys.choose');
  const lines = station ? linesOf(station, mode) : [];
  return (
    <>
      <Tap
        aria-label={spoken(label, name, ...lines.map(lineName))}
        onPress={() => setPicking(true)}
        style={styles.field}
      >
        <Inline gap={0}>
          <Text variant="caption" style={styles.label}>
            {label}
          </Text>
          <LineChips lines={lines} most={chipsFitting(lines, CHIPS_ROOM)} />
        </Inline>
        <Text variant="heading" tone={station ? 'text' : 'secondary'}>
          {name}
        </Text>
      </Tap>
      {picking && (
        <StationPicker
          title={label}
          mode={mode}
          otherEnd={end === 'from' ? to : from}
          onPick={onPick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  field: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.m,
    paddingVertical: 1,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  // Both fields' chips start in one column.
  label: { minWidth: 40, paddingRight: space.s },
}));
