import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimetable } from '@/core/database';
import { failureMessage } from '@/core/failures';
import { useMode } from '@/core/mode';
import { t } from '@/core/strings';
import { space } from '@/core/theme';
import { useNow, useTimeFormatter } from '@/core/time';
import { useLinkParams } from '@/core/use-link-params';
import {
  Banner,
  EmptyState,
  IconButton,
  List,
  Screen,
  ScreenHead,
  Section,
  TitleCard,
  WorkBar,
  ZoneNote,
} from '@/core/widgets';
import {
  AdvisoryCard,
  lastUpdatedText,
  listedAdvisories,
  refreshAdvisories,
  useAdvisories,
} from '@/features/advisories';

export function AdvisoriesScreen(): ReactNode {
  const { list, busy, failure } = useAdvisories();
  const format = useTimeFormatter();
  const { first = '' } = useLinkParams();
  const timetable = useTimetable();
  const mode = useMode();
  const now = useNow();
  const listed = useMemo(
    () =>
      listedAdvisories(timetable, list?.advisories ?? [], {
        first: first.split('\n'),
        mode,
        now,
      }),
    [timetable, list?.advisories, first, mode, now],
  );
  const refresh = (): void => void refreshAdvisories();
  return (
    <Screen>
      <List
        data={listed}
        renderItem={({ item }) => (
          <View style={styles.item}>
            {item.opensMode && (
              <Section title={t(`advisories.otherMode.${item.opensMode}`)} />
            )}
            <AdvisoryCard advisory={item.advisory} />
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
            {list?.partial && (
              <Banner
                kind="warning"
                title={t('advisories.partial')}
                text={t('advisories.partialHelp')}
              />
            )}
            <ZoneNote />
          </ScreenHead>
        }
        ListEmptyComponent={
          list?.partial ? null : list ? (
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
  item: { paddingHorizontal: space.m, paddingBottom: space.s, gap: space.s },
});
