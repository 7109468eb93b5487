// Every screen but Lines and first run. On the web they are a second script,
// with the maps and the gesture libraries. It has to be one script: Expo loads
// whatever two of them share before the first screen.

// These start now, so that no tap has to wait for them.
import 'react-native-gesture-handler';
import 'react-native-reanimated';

export { AdvisoriesScreen } from '../advisories/advisories-screen';
export { AlarmSetupScreen } from '../alarm-setup/alarm-setup-screen';
export { FavoritesScreen } from '../favorites/favorites-screen';
export { LineDetailScreen } from '../line-detail/line-detail-screen';
export { MapScreen } from '../map/map-screen';
export { RouteScreen } from '../route/route-screen';
export { SettingsScreen } from '../settings/settings-screen';
export { StationInfoScreen } from '../station-info/station-info-screen';
export { StationsScreen } from '../stations/stations-screen';
export { StopScheduleScreen } from '../stop-schedule/stop-schedule-screen';
export { TripScreen } from '../trip/trip-screen';
