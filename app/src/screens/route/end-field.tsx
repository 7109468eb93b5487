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

/** In letters: the field's row on a small phone, less "+2", and two short chips. */
const ROOM = { row: 18, least: 6 };

/** Beside the name where there is room for them, and otherwise under it. */
function chipsRoom(name: string): number {
  const beside = ROOM.row - name.length;
  return beside >= ROOM.least ? beside : ROOM.row;
}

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
        <Text variant="caption" style={styles.label}>
          {label}
        </Text>
        <Inline gap={0} style={styles.value}>
          <Text
            variant="label"
            tone={station ? 'text' : 'secondary'}
            style={styles.name}
          >
            {name}
          </Text>
          <LineChips
            lines={lines}
            most={chipsFitting(lines, chipsRoom(name))}
          />
        </Inline>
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
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.m,
    paddingVertical: 2,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  // Both fields' names start in one column.
  label: { minWidth: 40, paddingRight: space.s },
  value: { flex: 1 },
  name: { maxWidth: '100%', paddingRight: space.s },
}));
