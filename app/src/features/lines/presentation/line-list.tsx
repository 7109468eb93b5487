import {
  filterLines,
  type Line,
  type Mode,
} from '@offline-transit/timetable/queries';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimetable } from '@/core/database';
import { links } from '@/core/links';
import { lineName, longNameText } from '@/core/wording';
import { dotted, spoken, t } from '@/core/strings';
import { space, useColors, useTextScale } from '@/core/theme';
import {
  EmptyState,
  LineMarker,
  List,
  Row,
  Text,
  VEHICLE_ICONS,
  markerRows,
} from '@/core/widgets';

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
      renderItem={({ item }) => (
        <LineRow line={item} withAgency={severalAgencies} />
      )}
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

function LineRow({
  line,
  withAgency,
}: {
  line: Line;
  withAgency: boolean;
}): ReactNode {
  const colors = useColors();
  const iconSize = 16 * useTextScale();
  const longName = longNameText(line);
  const vehicle = t(`common.vehicle.${line.vehicle}`);
  const agency = withAgency && line.agency.name;
  const numbered = markerRows(line).length > 0;
  const VehicleIcon = VEHICLE_ICONS[line.vehicle];
  return (
    <Row
      testID="line-row"
      aria-label={spoken(lineName(line), longName, vehicle, agency)}
      leading={<LineMarker line={line} />}
      title={
        numbered ? longName || lineName(line) : dotted(line.label, longName)
      }
      onPress={() => router.push(links.line(line.id))}
      style={styles.row}
    >
      <View style={styles.vehicle}>
        {numbered && (
          <View>
            <VehicleIcon size={iconSize} color={colors.secondary} />
          </View>
        )}
        <Text variant="secondary">{dotted(vehicle, agency)}</Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: space.m },
  vehicle: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
