import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { Access, DeviceLocation, Fix, Unwatch } from '../domain/location';

async function accessBy(
  permission: () => Promise<Location.LocationPermissionResponse>,
): Promise<Access> {
  // First, since iOS reports a refusal while services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'services-off';
  const { granted, status, canAskAgain, ios, android } = await permission();
  if (granted) {
    const rough = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
    return rough ? 'approximate' : 'granted';
  }
  if (status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
  return canAskAgain ? 'denied' : 'blocked';
}

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  const { latitude: lat, longitude: lon, accuracy: accuracyM } = coords;
  return { lat, lon, accuracyM, takenMs: timestamp };
}

/** Also ends a watch that has not finished starting. */
function unwatch(
  starting: Promise<Location.LocationSubscription>,
  onError: () => void,
): Unwatch {
  const started = starting.catch(onError);
  return () => void started.then((watch) => watch?.remove());
}

export const deviceLocation: DeviceLocation = {
  readAccess: () => accessBy(Location.getForegroundPermissionsAsync),
  askAccess: () => accessBy(Location.requestForegroundPermissionsAsync),
  async lastFix() {
    const position = await Location.getLastKnownPositionAsync();
    return position && toFix(position);
  },
  watchFix: (onFix, onError) =>
    unwatch(
      Location.watchPositionAsync(
        {
          // Lower accuracies may avoid GPS, and so need a network.
          accuracy: Location.Accuracy.High,
          timeInterval: 2000,
          distanceInterval: 0,
          mayShowUserSettingsDialog: false,
        },
        (position) => onFix(toFix(position)),
        onError,
      ),
      onError,
    ),
  watchHeading: (onHeading) =>
    unwatch(
      Location.watchHeadingAsync(({ trueHeading, accuracy }) =>
        onHeading(trueHeading >= 0 && accuracy > 0 ? trueHeading : null),
      ),
      () => onHeading(null),
    ),
  openSettings(page) {
    void (page === 'location' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS').catch(
          () => Linking.openSettings(),
        )
      : Linking.openSettings());
  },
};
