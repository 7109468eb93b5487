import {
  linesOf,
  stationsMatching,
  type Mode,
  type Station,
} from '@offline-transit/timetable/queries';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTimetableQuery } from '@/core/database';
import { codeText, lineName } from '@/core/wording';
import { spoken, t } from '@/core/strings';
import { space, useColors } from '@/core/theme';
import { useStateFor } from '@/core/use-state-for';
import {
  Chevron,
  EmptyState,
  Inline,
  LineChips,
  List,
  MODE_ICONS,
  ReadFailed,
  RoundIcon,
  Row,
  Text,
  WorkBar,
  otherModeAction,
} from '@/core/widgets';

const FIRST_PAGE = 60;

interface StationListProps {
  mode: Mode;
  text: string;
  onPick(station: Station): void;
}

/** A mode's stations that match the text, read as the rider scrolls. */
export function StationList({
  mode,
  text,
  onPick,
}: StationListProps): ReactNode {
  const [limit, setLimit] = useStateFor(`${mode} ${text}`, FIRST_PAGE);
  const { data: found, error } = useTimetableQuery(
    ['stations', mode, text, limit],
    async (timetable) => {
      const stations = await stationsMatching(timetable, { mode, text, limit });
      return { mode, text, stations };
    },
  );
  if (error) return <ReadFailed error={error} />;
  if (!found) return <WorkBar />;

  return (
    <List
      key={`${found.mode} ${found.text}`}
      data={found.stations}
      keyExtractor={(station) => station.id}
      renderItem={({ item }) => (
        <StationRow station={item} mode={found.mode} onPick={onPick} />
      )}
      onEndReachedThreshold={2}
      onEndReached={() => {
        if (found.stations.length === limit) setLimit(limit * 2);
      }}
      ListEmptyComponent={
        <NoStations mode={found.mode} text={found.text.trim()} />
      }
    />
  );
}

function StationRow({
  station,
  mode,
  onPick,
}: Omit<StationListProps, 'text'> & { station: Station }): ReactNode {
  const colors = useColors();
  const lines = linesOf(station, mode);
  return (
    <Row
      testID="station-row"
      aria-label={spoken(
        station.name,
        ...lines.map(lineName),
        codeText(station),
        station.wheelchair && t('common.wheelchair'),
      )}
      leading={<RoundIcon icon={MODE_ICONS[mode]} />}
      title={station.name}
      trailing={
        <Inline>
          {station.wheelchair && (
            <Accessibility size={18} color={colors.secondary} />
          )}
          <Chevron />
        </Inline>
      }
      onPress={() => onPick(station)}
      style={{ marginHorizontal: space.m }}
    >
      <LineChips lines={lines}>
        {!!station.code && <Text variant="caption">{codeText(station)}</Text>}
      </LineChips>
    </Row>
  );
}

function NoStations({
  mode,
  text,
}: Omit<StationListProps, 'onPick'>): ReactNode {
  const words = { mode: t(`common.mode.${mode}`).toLowerCase(), text };
  return (
    <EmptyState
      icon={Search}
      title={text ? t('stations.noMatch', words) : t('stations.none', words)}
      text={text && t('stations.noMatchHelp')}
      actions={[otherModeAction(mode)]}
    />
  );
}
