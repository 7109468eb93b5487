import {
  FIX_TIMEOUT_MS,
  type Access,
  type DeviceLocation,
} from '@/core/location/domain/location';

// Not expo-location: its web watch drops errors and accepts a fix of any age.
const FRESH = { enableHighAccuracy: true, maximumAge: 10_000 };

/** Browsers are silent while the rider stands still, so they are asked. */
const CONFIRM_MS = 45_000;

const ACCESS: Record<PermissionState, Access> = {
  granted: 'granted',
  denied: 'blocked',
  prompt: 'unasked',
};

const permission = async (): Promise<PermissionStatus> =>
  navigator.permissions.query({ name: 'geolocation' });

const readAccess = async (): Promise<Access> =>
  ACCESS[(await permission()).state];

export const deviceLocation: DeviceLocation = {
  readAccess,
  async askAccess() {
    const known = await readAccess();
    if (known !== 'unasked') return known;
    const refused = await new Promise<boolean>((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve(false),
        (error) => resolve(error.code === error.PERMISSION_DENIED),
        { ...FRESH, timeout: FIX_TIMEOUT_MS },
      ),
    );
    if (!refused) return 'granted';
    return (await readAccess()) === 'blocked' ? 'blocked' : 'denied';
  },
  watchAccess(onChange) {
    const watched = permission().catch(() => undefined);
    void watched.then((it) => it?.addEventListener('change', onChange));
    return () =>
      void watched.then((it) => it?.removeEventListener('change', onChange));
  },
  watchFix(onFix, onError) {
    const { geolocation } = navigator;
    const report = ({ coords }: GeolocationPosition): void =>
      onFix({
        lat: coords.latitude,
        lon: coords.longitude,
        accuracyM: coords.accuracy,
        takenMs: Date.now(),
      });
    const watch = geolocation.watchPosition(report, onError, FRESH);
    const timer = setInterval(
      () => geolocation.getCurrentPosition(report, null, FRESH),
      CONFIRM_MS,
    );
    return () => {
      geolocation.clearWatch(watch);
      clearInterval(timer);
    };
  },
};
