import type { DbMeta } from '@offline-transit/timetable/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/core/strings';
import { dateText } from '@/core/time';
import { Card, Inline, Tag, Text } from '@/core/widgets';

/** Whose schedule it is, its `facts`, and the dates that it covers. */
export function ScheduleCard({
  meta,
  facts,
}: {
  meta: DbMeta;
  facts: string[];
}): ReactNode {
  const covers = t('sync.covers', {
    from: dateText(meta.validFrom),
    until: dateText(meta.validUntil),
  });
  return (
    <Card>
      <Inline>
        <Text variant="heading">{meta.name}</Text>
        {meta.sample && <Tag kind="warning" text={t('common.sample')} />}
      </Inline>
      <View>
        {[...facts, covers].map((fact) => (
          <Text key={fact} variant="secondary">
            {fact}
          </Text>
        ))}
      </View>
    </Card>
  );
}
