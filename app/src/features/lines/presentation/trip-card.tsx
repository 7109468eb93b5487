import type { TripSummary } from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { links } from '@/core/links';
import { spoken, t } from '@/core/strings';
import {
  TOUCH_TARGET,
  radius,
  space,
  themedStyles,
  useTextScale,
} from '@/core/theme';
import { hasLeft, useNow, useTimeFormatter } from '@/core/time';
import { Tap, Text, TimedText } from '@/core/widgets';

const CARD_WIDTH = 150;

interface TripProps {
  /** Which trip it is and when, such as "First 05:03". */
  text: string;
  trip: TripSummary;
  /** The date that the screen shows. */
  date: IsoDate;
}

const endsText = ({ from, to }: TripSummary): string =>
  t('lines.ends', { from: from.name, to: to.name });

/** Opens a trip. It is spoken as `text`, and then where the trip goes. */
export function TripTap({
  text,
  trip,
  date,
  style,
  children,
}: TripProps & {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const format = useTimeFormatter();
  const styles = useStyles();
  return (
    <Tap
      aria-label={spoken(
        text,
        hasLeft(trip.at, useNow()) && t('time.left'),
        endsText(trip),
        t('trip.arrives', { time: format.spokenFrom(date, trip.arrival) }),
      )}
      onPress={() => router.push(links.trip(trip))}
      style={[styles.target, style ?? styles.centered]}
    >
      {children}
    </Tap>
  );
}

/** A trip's time, with where it starts and ends. */
export function TripCard(props: TripProps): ReactNode {
  const flexBasis = CARD_WIDTH * useTextScale();
  return (
    <TripTap {...props} style={[useStyles().card, { flexBasis }]}>
      <TimedText at={props.trip.at} variant="label">
        {props.text}
      </TimedText>
      <Text variant="caption">{endsText(props.trip)}</Text>
    </TripTap>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, maxWidth: '100%' },
  centered: { justifyContent: 'center' },
  card: {
    flexGrow: 1,
    paddingVertical: 6,
    paddingHorizontal: space.s,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
}));
