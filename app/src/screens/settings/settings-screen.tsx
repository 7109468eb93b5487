import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTimetable } from '@/core/database';
import { links } from '@/core/links';
import { openWebPage } from '@/core/open-web-page';
import { t } from '@/core/strings';
import {
  Card,
  RoundIcon,
  Row,
  ScrollScreen,
  Section,
  Text,
  TitleCard,
} from '@/core/widgets';
import { MapDownloads } from '@/features/maps';
import { SyncSection } from '@/features/sync';

const WEB_ADDRESS = /^https?:\/\//i;

export function SettingsScreen(): ReactNode {
  const { name, website, sample, feeds } = useTimetable().header;
  const publishers = new Set(feeds.map((feed) => feed.publisher));
  return (
    <ScrollScreen>
      <TitleCard title={t('common.settings')} />
      <SyncSection />
      <MapDownloads />
      <Section title={t('settings.information')}>
        <View>
          <Row
            leading={<RoundIcon icon={Megaphone} />}
            title={t('advisories.title')}
            onPress={() => router.push(links.advisories())}
          />
          {!!website && WEB_ADDRESS.test(website) && (
            <Row
              leading={<RoundIcon icon={Globe} />}
              title={t('settings.website')}
              onPress={() => openWebPage(website)}
            />
          )}
        </View>
      </Section>
      <Section title={t('settings.about')}>
        <Card>
          <Text variant="heading">{name}</Text>
          {sample && <Text variant="plain">{t('settings.fictional')}</Text>}
          <Text variant="secondary">
            {t('settings.credit', { names: [...publishers].join(', ') })}
          </Text>
        </Card>
      </Section>
    </ScrollScreen>
  );
}
