import { findLine } from '@offline-transit/timetable/queries';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimetable } from '@/core/database';
import { failureMessage } from '@/core/failures';
import { t } from '@/core/strings';
import { space } from '@/core/theme';
import { useTimeFormatter } from '@/core/time';
import { useLinkParams } from '@/core/use-link-params';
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
  lineFirst,
  refreshAdvisories,
  useAdvisories,
} from '@/features/advisories';

export function AdvisoriesScreen(): ReactNode {
  const { list, busy, failure } = useAdvisories();
  const format = useTimeFormatter();
  const { line = '' } = useLinkParams();
  const wanted = findLine(useTimetable(), line);
  const refresh = (): void => void refreshAdvisories();
  return (
    <Screen>
      <List
        data={lineFirst(list?.advisories ?? [], wanted)}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <AdvisoryCard advisory={item} />
          </View>
        )}
        ListHeaderComponent={
          <ScreenHead>
            <TitleCard
              title={t('advisories.title')}
              subtitle={list && lastUpdatedText(format, list.updatedAt)}
              action={
                <IconButton
                  icon={RefreshCw}
                  label={t('advisories.refresh')}
                  onPress={refresh}
                />
              }
            />
            {busy && <WorkBar />}
            {list && failure && (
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
          list ? (
            <EmptyState
              icon={CircleCheck}
              title={t('advisories.none')}
              text={t('advisories.noneHelp')}
            />
          ) : (
            failure && (
              <EmptyState
                icon={CloudOff}
                title={t('advisories.notLoaded')}
                text={failureMessage(failure)}
                actions={[{ label: t('common.retry'), onPress: refresh }]}
              />
            )
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: space.m, paddingBottom: space.s },
});
