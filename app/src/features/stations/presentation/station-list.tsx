import { stationsMatching } from '@offline-transit/timetable/queries';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { useTimetableQuery } from '@/core/database';
import { t } from '@/core/strings';
import { useStateFor } from '@/core/use-state-for';
import {
  EmptyState,
  List,
  ReadFailed,
  WorkBar,
  otherModeAction,
} from '@/core/widgets';
import { StationRow, type StationRowProps } from './station-row';

const FIRST_PAGE = 60;

interface StationListProps extends Pick<StationRowProps, 'mode' | 'onPick'> {
  text: string;
  /** Scrolls above all the stations, and goes once there is text. */
  head?: ReactElement;
}

/** A mode's stations that match the text, read as the rider scrolls. */
export function StationList({
  mode,
  text,
  head,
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
      ListHeaderComponent={
        found.text.trim() === '' && found.stations[0] ? head : null
      }
      ListEmptyComponent={
        <NoStations mode={found.mode} text={found.text.trim()} />
      }
    />
  );
}

function NoStations({
  mode,
  text,
}: Pick<StationListProps, 'mode' | 'text'>): ReactNode {
  if (mode === 'all') {
    return (
      <EmptyState
        icon={Search}
        title={t('stations.noMatchAtAll', { text })}
        text={t('stations.noMatchAtAllHelp')}
      />
    );
  }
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
