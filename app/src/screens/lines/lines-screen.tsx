import { useState, type ReactNode } from 'react';
import { useTimetable } from '@/core/database';
import { useMode } from '@/core/mode';
import { dotted, t } from '@/core/strings';
import { useBack } from '@/core/use-back';
import { Screen, ScreenHead, SearchCard, Text } from '@/core/widgets';
import { LineList } from '@/features/lines';
import { TabHeader } from '../parts/tab-header';

export function LinesScreen(): ReactNode {
  const { header } = useTimetable();
  const [text, setText] = useState('');
  useBack(text ? () => setText('') : undefined);
  return (
    <Screen>
      <ScreenHead>
        <TabHeader />
        <SearchCard label={t('lines.filter')} value={text} onChange={setText} />
        {header.sample && (
          <Text variant="caption">
            {dotted(header.name, t('common.sample'))}
          </Text>
        )}
      </ScreenHead>
      <LineList mode={useMode()} text={text.trim()} />
    </Screen>
  );
}
