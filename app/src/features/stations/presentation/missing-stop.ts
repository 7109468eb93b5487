import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { t } from '@/core/strings';

/** What a link to an unknown stop shows. */
export const MISSING_STOP = {
  icon: MapPin,
  title: t('stations.notFound'),
  text: t('stations.notFoundHelp'),
  actions: [
    {
      label: t('stations.browse'),
      onPress: () => router.dismissTo('/stations'),
    },
  ],
};
