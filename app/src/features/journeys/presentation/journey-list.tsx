import type { Journey } from '@offline-transit/timetable/queries';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '@/core/notice';
import { t } from '@/core/strings';
import { Button, Inline, ReadFailed, Section } from '@/core/widgets';
import type { JourneyEnds, Listing } from '../domain/question';
import { useLater } from './use-later';

interface JourneyListProps {
  ends: JourneyEnds;
  listing: Listing;
  title: string | false;
  rows(journeys: readonly Journey[]): ReactNode;
  /** To let the other mode in. It comes late, so it stands under the rows. */
  offer: Action | undefined;
}

/** The direct and one-change journeys, and the ways to ask for more. */
export function JourneyList({
  ends,
  listing,
  title,
  rows,
  offer,
}: JourneyListProps): ReactNode {
  const { journeys, showMore, busy, error } = useLater(ends, listing);
  const later = 'leavingAt' in listing.time && showMore;
  return (
    <View>
      {title ? (
        <Section title={title}>{rows(journeys)}</Section>
      ) : (
        rows(journeys)
      )}
      <Inline gap={0} style={styles.more}>
        {later && (
          <Button
            small
            kind="link"
            icon={ChevronDown}
            label={t('journeys.later')}
            disabled={busy}
            onPress={later}
          />
        )}
        {offer && <Button small kind="link" {...offer} />}
      </Inline>
      {error && <ReadFailed error={error} />}
    </View>
  );
}

const styles = StyleSheet.create({ more: { justifyContent: 'space-between' } });
