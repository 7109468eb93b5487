import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { t } from '@/core/strings';
import { brand, space } from '@/core/theme';
import { Banner, Screen, Text, useListFoot } from '@/core/widgets';
import { StreetsOffer } from '@/features/maps';
import { FirstDownload, useOffer } from '@/features/sync';
import { NetworkArt } from './network-art';

/** Stands in for every route until there is a schedule. */
export function FirstRunScreen({
  scheduleLost,
}: {
  scheduleLost: boolean;
}): ReactNode {
  const offer = useOffer();
  return (
    <Screen>
      <ScrollView
        testID="first-run"
        contentContainerStyle={[styles.page, useListFoot()]}
      >
        <NetworkArt />
        <View style={styles.words}>
          <Text variant="title" role="heading" aria-level={1}>
            {brand.name ?? t('sync.firstRun.title')}
          </Text>
          <Text tone="secondary">{t('sync.firstRun.pitch')}</Text>
        </View>
        <View style={styles.download}>
          {scheduleLost && (
            <Banner
              kind="warning"
              title={t('sync.firstRun.lost')}
              text={t('sync.firstRun.lostHelp')}
            />
          )}
          <FirstDownload>
            <StreetsOffer schedule={offer?.meta} />
          </FirstDownload>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: space.m,
    gap: space.l,
  },
  words: { gap: space.s },
  // As tall as the cards and their button, so the page holds still as they load.
  download: { minHeight: 270, gap: space.m, justifyContent: 'flex-end' },
});
