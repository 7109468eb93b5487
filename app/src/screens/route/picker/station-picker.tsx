import type { Station } from '@offline-transit/timetable/queries';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/core/strings';
import { space } from '@/core/theme';
import { SearchCard, Sheet } from '@/core/widgets';
import { StationList, rememberStation } from '@/features/stations';
import { Suggestions, type SuggestionsProps } from './suggestions';

interface StationPickerProps extends SuggestionsProps {
  title: string;
  onClose(): void;
}

/** A sheet that suggests stations until the rider types, and then searches. */
export function StationPicker({
  title,
  mode,
  otherEnd,
  onPick,
  onClose,
}: StationPickerProps): ReactNode {
  const [text, setText] = useState('');
  const pick = useCallback(
    (station: Station) => {
      onClose();
      onPick(station);
      rememberStation(station);
    },
    [onClose, onPick],
  );
  return (
    <Sheet tall title={title} onClose={onClose}>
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
          head={<Suggestions mode={mode} otherEnd={otherEnd} onPick={pick} />}
          onPick={pick}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The list's rows bring their own gutter.
  list: { flex: 1, marginHorizontal: -space.m },
});
