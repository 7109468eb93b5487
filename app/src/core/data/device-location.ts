import * as Location from 'expo-location';
import { Dimensions, Linking, Platform } from 'react-native';
import { logCause } from '@/core/domain';
import { settingsStore } from '@/core/settings';
import {
  isAllowed,
  isRefused,
  type Access,
  type DeviceLocation,
  type Fix,
  type Unwatch,
} from '@/core/location/domain/location';

/** What either platform gives while it cannot tell true north. */
const NO_HEADING = -1;

// Android reports a lapsed "Only this time" as a refusal, and a lasting refusal
// as still in force after "Ask every time". So the rider's answer is kept.
const lastAnswer = settingsStore<{ refusal: Access | null }>(
  'location-answer',
  { refusal: null },
);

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

async function readAccess(): Promise<Access> {
  const access = await accessBy(Location.getForegroundPermissionsAsync);
  if (isAllowed(access)) lastAnswer.setState({ refusal: null });
  return Platform.OS === 'android' && isRefused(access)
    ? (lastAnswer.getState().refusal ?? 'unasked')
    : access;
}

async function askAccess(): Promise<Access> {
  const access = await accessBy(Location.requestForegroundPermissionsAsync);
  lastAnswer.setState({ refusal: isRefused(access) ? access : null });
  return access;
}

function openSettings(page: 'app' | 'location'): void {
  // The rider may come back having chosen "Ask every time".
  if (lastAnswer.getState().refusal) lastAnswer.setState({ refusal: 'denied' });
  void (page === 'location' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS').catch(
        () => Linking.openSettings(),
      )
    : Linking.openSettings());
}

function toDegrees({
  trueHeading,
  accuracy,
}: Location.LocationHeadingObject): number | null {
  // The heading is that of the phone's top edge, however the screen is turned.
  const { width, height } = Dimensions.get('window');
  if (width > height || accuracy <= 0 || trueHeading === NO_HEADING)
    return null;
  // Android goes below zero where magnetic north lies to the west.
  return (trueHeading + 360) % 360;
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
  const started = starting.catch((cause) => {
    logCause(cause, 'location');
    onError();
  });
  return () => void started.then((watch) => watch?.remove());
}

export const deviceLocation: DeviceLocation = {
  readAccess,
  askAccess,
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
      Location.watchHeadingAsync((heading) => onHeading(toDegrees(heading))),
      () => onHeading(null),
    ),
  openSettings,
};
