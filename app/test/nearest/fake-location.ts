type Listener = (event: unknown) => void;

const newPhone = () => ({
  services: true,
  permission: { status: 'undetermined', granted: false, canAskAgain: true },
  /** What the rider answers when asked. */
  answer: { status: 'granted', granted: true, canAskAgain: true } as object,
  lastKnown: null as object | null,
  positionWatches: new Set<Listener>(),
  headingWatches: new Set<Listener>(),
});

/** Stands in for the phone behind expo-location. */
export const phone = newPhone();
export const resetPhone = () => void Object.assign(phone, newPhone());

/** As on a phone where the rider said yes on an earlier day. */
export const allowLocation = () =>
  void Object.assign(phone.permission, phone.answer);

async function watch(watches: Set<Listener>, listener: Listener) {
  watches.add(listener);
  return { remove: () => watches.delete(listener) };
}

export const Accuracy = { High: 4 };
export const PermissionStatus = { UNDETERMINED: 'undetermined' };
export const hasServicesEnabledAsync = async () => phone.services;
export const getForegroundPermissionsAsync = async () => phone.permission;
export const requestForegroundPermissionsAsync = async () =>
  Object.assign(phone.permission, phone.answer);
export const getLastKnownPositionAsync = async () => phone.lastKnown;
export const watchPositionAsync = (_: object, listener: Listener) =>
  watch(phone.positionWatches, listener);
export const watchHeadingAsync = (listener: Listener) =>
  watch(phone.headingWatches, listener);
