import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { failureMessage } from '@/core/failures';
import { t } from '@/core/strings';
import { space } from '@/core/theme';
import { useClockFace } from '@/core/time';
import {
  Banner,
  EmptyState,
  IconButton,
  List,
  Screen,
  ScreenHead,
  TitleCard,
  WorkBar,
  ZoneNote,
} from '@/core/widgets';
import {
  AdvisoryCard,
  lastUpdatedText,
  refreshAdvisories,
  useAdvisories,
} from '@/features/advisories';

export function AdvisoriesScreen(): ReactNode {
  const { list, busy, failure } = useAdvisories();
  const face = useClockFace();
  return (
    <Screen>
      <List
        data={list?.advisories ?? []}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <AdvisoryCard advisory={item} />
          </View>
        )}
        ListHeaderComponent={
          <ScreenHead>
            <TitleCard
              title={t('advisories.title')}
              subtitle={list && lastUpdatedText(face, list.updatedAt)}
              action={
                <IconButton
                  icon={RefreshCw}
                  label={t('advisories.refresh')}
                  onPress={() => void refreshAdvisories()}
                />
              }
            />
            {busy && <WorkBar />}
            {failure && (
              <Banner
                kind="warning"
                title={t('advisories.notUpdated')}
                text={failureMessage(failure)}
              />
            )}
            <ZoneNote />
          </ScreenHead>
        }
        ListEmptyComponent={
          list && (
            <EmptyState
              icon={CircleCheck}
              title={t('advisories.none')}
              text={t('advisories.noneHelp')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: space.m, paddingBottom: space.s },
});
