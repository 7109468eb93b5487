import type { Journey } from '@offline-transit/timetable/queries';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '@/core/notice';
import { t } from '@/core/strings';
import { Button, Inline, ReadFailed, Section } from '@/core/widgets';
import { useLater, type FirstPage } from './use-later';

interface JourneyListProps {
  first: FirstPage;
  title: string | false;
  rows(journeys: readonly Journey[]): ReactNode;
  /** To let the other mode in. It comes late, so it stands under the rows. */
  offer: Action | undefined;
}

/** Some journeys, and the ways to ask for more. */
export function JourneyList({
  first,
  title,
  rows,
  offer,
}: JourneyListProps): ReactNode {
  const { journeys, showMore, busy, error } = useLater(first);
  return (
    <View>
      {title ? (
        <Section title={title}>{rows(journeys)}</Section>
      ) : (
        rows(journeys)
      )}
      <Inline gap={0} style={styles.more}>
        {showMore && (
          <Button
            small
            kind="link"
            icon={ChevronDown}
            label={t('journeys.later')}
            disabled={busy}
            onPress={showMore}
          />
        )}
        {offer && <Button small kind="link" {...offer} />}
      </Inline>
      {error && <ReadFailed error={error} />}
    </View>
  );
}

const styles = StyleSheet.create({ more: { justifyContent: 'space-between' } });
