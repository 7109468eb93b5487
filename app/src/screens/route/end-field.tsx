import {
  linesOf,
  type Mode,
  type Station,
} from '@offline-transit/timetable/queries';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMode } from '@/core/mode';
import { spoken, t } from '@/core/strings';
import { TOUCH_TARGET, radius, space, themedStyles } from '@/core/theme';
import {
  Inline,
  LineChips,
  SearchCard,
  Sheet,
  Tap,
  Text,
  chipsFitting,
} from '@/core/widgets';
import { lineName } from '@/core/wording';
import { StationList } from '@/features/stations';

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
  mode: given,
  station,
  onPick,
}: EndFieldProps): ReactNode {
  const styles = useStyles();
  const chosen = useMode();
  const mode = given === 'all' ? chosen : given;
  // Null while the sheet is closed.
  const [text, setText] = useState<string | null>(null);
  const label = t(`journeys.${end}`);
  const name = station?.name ?? t('journeys.choose');
  const lines = station ? linesOf(station, mode) : [];
  return (
    <>
      <Tap
        aria-label={spoken(label, name, ...lines.map(lineName))}
        onPress={() => setText('')}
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
      {text !== null && (
        <Sheet tall title={label} onClose={() => setText(null)}>
          <SearchCard
            autoFocus
            label={t('journeys.search')}
            value={text}
            onChange={setText}
          />
          <View style={styles.list}>
            <StationList
              mode={mode}
              text={text}
              onPick={(picked) => {
                setText(null);
                onPick(picked);
              }}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  field: {
    minHeight: TOUCH_TARGET + space.xs,
    justifyContent: 'center',
    paddingHorizontal: space.m,
    paddingVertical: 3,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  // Both fields' chips start in one column.
  label: { minWidth: 40, paddingRight: space.s },
  // The list's rows bring their own gutter.
  list: { flex: 1, marginHorizontal: -space.m },
}));
