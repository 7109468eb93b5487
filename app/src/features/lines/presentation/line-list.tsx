import { filterLines, type Mode } from '@offline-transit/timetable/queries';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useMemo, type ReactNode } from 'react';
import { useTimetable } from '@/core/database';
import { links } from '@/core/links';
import { lineName, longNameText } from '@/core/wording';
import { dotted, spoken, t } from '@/core/strings';
import { space } from '@/core/theme';
import { EmptyState, LineIcon, List, Row } from '@/core/widgets';

export function LineList({
  mode,
  text,
}: {
  mode: Mode;
  text: string;
}): ReactNode {
  const timetable = useTimetable();
  const lines = useMemo(
    () => filterLines(timetable, mode, text),
    [timetable, mode, text],
  );
  const severalAgencies = timetable.header.agencies.length > 1;
  const modeName = t(`common.mode.${mode}`).toLowerCase();
  return (
    <List
      key={`${mode} ${text}`}
      data={lines}
      keyExtractor={(line) => line.id}
      renderItem={({ item: line }) => {
        const longName = longNameText(line);
        const agency = severalAgencies && line.agency.name;
        return (
          <Row
            testID="line-row"
            aria-label={spoken(
              lineName(line),
              longName,
              t(`common.vehicle.${line.vehicle}`),
              agency,
            )}
            leading={<LineIcon line={line} />}
            title={dotted(line.label, longName)}
            subtitle={dotted(t(`common.vehicle.${line.vehicle}`), agency)}
            onPress={() => router.push(links.line(line.id))}
            style={{ marginHorizontal: space.m }}
          />
        );
      }}
      ListEmptyComponent={
        <EmptyState
          icon={Search}
          title={
            text
              ? t('lines.noMatch', { text })
              : t('lines.none', { mode: modeName })
          }
        />
      }
    />
  );
}
