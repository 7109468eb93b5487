// What a rider must know before reading the list.
import {
  LONGEST_NIGHT_GAP,
  type Footpath,
  type Journey,
} from '@offline-transit/timetable/queries';
import { MINUTE, type IsoDate } from '@offline-transit/timetable/time';
import Footprints from 'lucide-react-native/icons/footprints';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { t } from '@/core/strings';
import {
  durationText,
  hasLeft,
  minutesBetween,
  useNow,
  useTimeFormatter,
} from '@/core/time';
import { Banner } from '@/core/widgets';
import { bestOf, farBetter } from '../domain/comparisons';
import type { Aim } from '../domain/question';
import { walkText } from './journey-words';
import type { Answer } from './use-answer';

export function WalkInstead({ walk }: { walk: Footpath }): ReactNode {
  return (
    <Banner
      kind="good"
      icon={Footprints}
      title={t('journeys.walkInstead')}
      text={walkText(walk)}
    />
  );
}

/** Points to the best of Other ways, where it beats the list by far. */
export function BetterWay({
  aim,
  date,
  answer: { listing, others },
  onChoose,
}: {
  aim: Aim;
  date: IsoDate;
  answer: Answer;
  onChoose(journey: Journey): void;
}): ReactNode {
  const format = useTimeFormatter();
  const better = farBetter(
    aim,
    listing?.journeys ?? [],
    others?.journeys ?? [],
  );
  if (!better) return null;
  const { journey, minutes } = better;
  const end = aim === 'leave' ? 'arrival' : 'departure';
  const words = {
    time: format.timeFrom(date, journey[end]),
    duration: durationText(minutes),
  };
  return (
    <Banner
      kind="good"
      icon={Zap}
      title={t(`journeys.better.${end}`, words)}
      text={t(`journeys.betterBy.${end}`, words)}
      action={{ label: t('journeys.show'), onPress: () => onChoose(journey) }}
    />
  );
}

/** Warns that the last trip has left, unless another soon follows. */
export function LastLeft({
  answer: { listing, others, next },
}: {
  answer: Answer;
}): ReactNode {
  const now = useNow();
  const last = bestOf(
    'last',
    [listing, others].flatMap((list) => list?.journeys ?? []),
  );
  if (!last || next === undefined || !hasLeft(last.departure, now)) return null;
  const wait = next ? minutesBetween(now, next.departure) : Infinity;
  if (wait <= LONGEST_NIGHT_GAP / MINUTE) return null;
  return <Banner kind="warning" title={t('journeys.lastLeft')} />;
}
