import type { Mode, NearbyStation } from '@offline-transit/timetable/queries';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTimetableQuery } from '@/core/database';
import { currentInstant } from '@/core/domain';
import {
  isAllowed,
  isRefused,
  locateRider,
  useLocation,
  type RiderLocation,
} from '@/core/location';
import { t } from '@/core/strings';
import { space } from '@/core/theme';
import { ReadFailed, RoundIcon, Row } from '@/core/widgets';
import { nearestInModes } from '../domain/nearest-stations';
import { AccessBanner } from './access-banner';
import { FixNotes } from './fix-notes';
import { NoFix } from './no-fix';

interface NearestToMeProps {
  mode: Mode | 'all';
  renderStation(nearby: NearbyStation): ReactNode;
}

/** A row that unfolds the nearest stations. Until it is tapped, nothing is asked. */
export function NearestToMe(props: NearestToMeProps): ReactNode {
  const [wanted, setWanted] = useState(false);
  const location = useLocation(wanted);
  const { access } = location;
  const find = (): void => {
    Keyboard.dismiss();
    setWanted(true);
    // After a refusal, only "Ask again" asks.
    if (!isRefused(access)) locateRider();
  };
  return (
    <>
      <Row
        aria-expanded={wanted}
        leading={<RoundIcon icon={LocateFixed} />}
        title={t('pickers.nearest')}
        trailing={wanted ? false : undefined}
        onPress={find}
        style={styles.inset}
      />
      {wanted && <AccessBanner access={access} wanted onAsk={locateRider} />}
      {wanted && isAllowed(access) && <Stations {...props} {...location} />}
    </>
  );
}

function Stations({
  mode,
  renderStation,
  access,
  fix,
  timedOut,
}: NearestToMeProps & RiderLocation): ReactNode {
  const { data: stations, error } = useTimetableQuery(
    ['nearest to me', fix && [fix.lat, fix.lon], mode],
    async (timetable) =>
      fix ? nearestInModes(timetable, fix, mode, currentInstant()) : undefined,
  );
  if (error) return <ReadFailed error={error} />;
  if (!fix || !stations) return <NoFix timedOut={timedOut} />;
  return (
    <>
      <View style={styles.inset}>
        <FixNotes
          access={access}
          fix={fix}
          nearestM={stations[0]?.distanceM ?? 0}
        />
      </View>
      {stations.map(renderStation)}
    </>
  );
}

const styles = StyleSheet.create({ inset: { marginHorizontal: space.m } });
