import {
  lineDay,
  type LineDirection,
  type LinePatterns,
} from '@offline-transit/timetable/queries';
import { router } from 'expo-router';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useMemo, useState, type ReactNode } from 'react';
import { links } from '@/core/links';
import { lineName, longNameText, withVia } from '@/core/wording';
import { dotted, t } from '@/core/strings';
import { useMoment } from '@/core/time';
import {
  CoverageNotes,
  EditionNote,
  List,
  MomentPicker,
  NotCovered,
  Screen,
  ScreenHead,
  Section,
  Segments,
  ZoneNote,
  TitleCard,
  Unanswered,
} from '@/core/widgets';
import { AdvisoryBanner } from '@/features/advisories';
import { FavoriteStar } from '@/features/favorites';
import { LineStopRow, TripEnds, useLinePatterns } from '@/features/lines';

const MISSING_LINE = {
  icon: Waypoints,
  title: t('lines.notFound'),
  actions: [
    { label: t('lines.browse'), onPress: () => router.dismissTo('/lines') },
  ],
};

export function LineDetailScreen(): ReactNode {
  const query = useLinePatterns();
  if (query.data) return <LineDetail linePatterns={query.data} />;
  return (
    <Unanswered
      title={t('common.tabs.lines')}
      query={query}
      missing={MISSING_LINE}
    />
  );
}

const directionText = ({ destinations, via }: LineDirection): string =>
  t('lines.to', { name: withVia(destinations.join(' / '), via) });

function LineDetail({
  linePatterns,
}: {
  linePatterns: LinePatterns;
}): ReactNode {
  const { line, directions } = linePatterns;
  const moment = useMoment();
  const labels = directions.map(directionText);
  const [chosen, setChosen] = useState({ index: 0, label: labels[0] });
  // A sync may number the directions the other way round.
  const index = [chosen.index, 0, 1].find((at) => labels[at] === chosen.label);
  const direction = directions[index ?? chosen.index] ?? directions[0]!;
  const day = useMemo(
    () => lineDay(linePatterns, direction, moment.date),
    [linePatterns, direction, moment.date],
  );
  const coverage = { ...day.coverage, date: moment.date };
  // Another day's schedule opens at its start, not at the present time.
  const when = moment.isNow ? {} : { date: moment.date, time: '00:00' };
  return (
    <Screen>
      <List
        data={day.stops}
        ListHeaderComponent={
          <ScreenHead>
            <TitleCard
              title={lineName(line)}
              subtitle={dotted(longNameText(line), line.agency.name)}
              action={<FavoriteStar target={{ kind: 'line', line }} />}
            />
            <AdvisoryBanner line={line} date={moment.date} />
            <ZoneNote />
            <Segments
              label={t('lines.direction')}
              options={labels.map((label, value) => ({ value, label }))}
              value={directions.indexOf(direction)}
              onChange={(at) => setChosen({ index: at, label: labels[at] })}
            />
            <MomentPicker moment={moment} dateOnly />
            <EditionNote coverage={coverage} />
            <CoverageNotes coverage={coverage} />
            <NotCovered coverage={coverage} onDate={moment.setDate} />
            {coverage.covered && <TripEnds day={day} date={moment.date} />}
            <Section title={t('lines.stops', { count: day.stops.length })} />
          </ScreenHead>
        }
        renderItem={({ item: stop }) => (
          <LineStopRow
            line={line}
            stop={stop}
            running={day.tripCount > 0}
            onPress={() =>
              router.push(
                links.schedule(stop.station.id, {
                  mode: line.mode,
                  line: line.id,
                  ...when,
                }),
              )
            }
          />
        )}
      />
    </Screen>
  );
}
