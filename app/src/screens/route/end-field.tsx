import type { Mode, Station } from '@offline-transit/timetable/queries';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { spoken, t } from '@/core/strings';
import { TOUCH_TARGET, radius, space, themedStyles } from '@/core/theme';
import { SearchCard, Sheet, Tap, Text } from '@/core/widgets';
import { StationList } from '@/features/stations';

interface EndFieldProps {
  end: 'from' | 'to';
  mode: Mode;
  station: Station | undefined;
  onPick(station: Station): void;
}

/** One end of a journey, picked from a searchable sheet. */
export function EndField({
  end,
  mode,
  station,
  onPick,
}: EndFieldProps): ReactNode {
  const styles = useStyles();
  // Null while the sheet is closed.
  const [text, setText] = useState<string | null>(null);
  const label = t(`journeys.${end}`);
  const name = station?.name ?? t('journeys.choose');
  return (
    <>
      <Tap
        aria-label={spoken(label, name)}
        onPress={() => setText('')}
        style={styles.field}
      >
        <Text variant="caption">{label}</Text>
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
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  // The list's rows bring their own gutter.
  list: { flex: 1, marginHorizontal: -space.m },
}));
