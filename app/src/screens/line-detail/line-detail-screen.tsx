import {
  lineDay,
  type LineDirection,
  type LinePatterns,
} from '@offline-transit/timetable/queries';
import { router } from 'expo-router';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useMemo, useState, type ReactNode } from 'react';
import { links } from '@/core/links';
import { MapLayout, PanelHead } from '@/core/map';
import { t } from '@/core/strings';
import { useCramped } from '@/core/theme';
import { useMoment } from '@/core/time';
import {
  CoverageNotes,
  EditionNote,
  List,
  MomentPicker,
  NotCovered,
  Segments,
  TitleCard,
  Unanswered,
  UnusualNote,
  ZoneNote,
} from '@/core/widgets';
import { lineName, longNameText, withVia } from '@/core/wording';
import { AdvisoryLine } from '@/features/advisories';
import { FavoriteStar } from '@/features/favorites';
import { LineStopRow, TripEnds, useLinePatterns } from '@/features/lines';
import { LineMap } from '@/features/lines/map';

const MAP_SHARE = 0.26;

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
  const cramped = useCramped();
  const labels = directions.map(directionText);
  const [chosen, setChosen] = useState({ index: 0, label: labels[0] });
  // A sync may number the directions the other way round.
  const index = [chosen.index, 0, 1].find((at) => labels[at] === chosen.label);
  const direction = directions[index ?? chosen.index] ?? directions[0]!;
  const day = useMemo(
    () => lineDay(linePatterns, direction, moment.when),
    [linePatterns, direction, moment.when],
  );
  const { coverage } = day;
  const title = (
    <TitleCard
      title={lineName(line)}
      subtitle={longNameText(line) || line.agency.name}
      action={<FavoriteStar target={{ kind: 'line', line }} />}
    />
  );
  // All that changes with the date lies below its arrows.
  const head = (
    <PanelHead>
      {cramped && title}
      <Segments
        label={t('lines.direction')}
        options={labels.map((label, value) => ({ value, label }))}
        value={directions.indexOf(direction)}
        onChange={(at) => setChosen({ index: at, label: labels[at] })}
      />
      <MomentPicker moment={moment} dateOnly />
      <AdvisoryLine
        lines={[line]}
        stations={direction.stations}
        date={moment.date}
      />
      <ZoneNote />
      <EditionNote coverage={coverage} />
      <UnusualNote unusual={day.unusual} date={moment.date} />
      <CoverageNotes coverage={coverage} />
      <NotCovered coverage={coverage} onDate={moment.setDate} />
      <TripEnds day={day} />
    </PanelHead>
  );
  const choice = {
    mode: line.mode,
    line: line.id,
    direction: direction.id,
    ...moment.link,
  };
  return (
    <MapLayout
      mapShare={MAP_SHARE}
      map={<LineMap line={line} direction={direction} />}
      title={!cramped && title}
    >
      <List
        testID="line-stops"
        data={day.stops}
        ListHeaderComponent={head}
        renderItem={({ item: stop }) => (
          <LineStopRow
            line={line}
            stop={stop}
            running={day.tripCount > 0}
            onPress={() => router.push(links.schedule(stop.station.id, choice))}
          />
        )}
      />
    </MapLayout>
  );
}
