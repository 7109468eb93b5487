import type { Advisory } from '@offline-transit/timetable/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { openWebPage } from '@/core/open-web-page';
import { t } from '@/core/strings';
import { useNow, useTimeFormatter } from '@/core/time';
import { Button, Card, Inline, Tag, Text } from '@/core/widgets';
import { standingAt } from '../domain/periods';
import { AdvisorySubjects } from './advisory-subjects';
import { againText, periodText } from './advisory-words';

export function AdvisoryCard({ advisory }: { advisory: Advisory }): ReactNode {
  const { title, body, url } = advisory;
  const format = useTimeFormatter();
  const { phase, period, later } = standingAt(advisory, useNow());
  const again = againText(format, later);
  return (
    <Card testID="advisory">
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      <AdvisorySubjects advisory={advisory} />
      <Inline>
        {phase !== 'current' && (
          <Tag
            kind={phase === 'ended' ? 'good' : 'warning'}
            text={t(`advisories.${phase}`)}
          />
        )}
        <Text variant="caption">{periodText(format, period)}</Text>
      </Inline>
      {!!again && <Text variant="caption">{again}</Text>}
      {body !== '' && <Text variant="plain">{body}</Text>}
      {!!url && (
        <Button
          small
          kind="link"
          icon={ExternalLink}
          label={t('advisories.link')}
          aria-label={t('advisories.linkAbout', { title })}
          onPress={() => openWebPage(url)}
          style={styles.link}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
