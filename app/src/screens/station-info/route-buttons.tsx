import type { Mode, Station } from '@offline-transit/timetable/queries';
import { router, useNavigationContainerRef } from 'expo-router';
import ArrowRightFromLine from 'lucide-react-native/icons/arrow-right-from-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { links } from '@/core/links';
import { setMode } from '@/core/mode';
import { t } from '@/core/strings';
import { Button, Inline } from '@/core/widgets';

type RouteParams = Partial<Record<'from' | 'to' | 'mode', string>>;

interface Navigator {
  routes: { name: string; params?: object; state?: Navigator }[];
}

/** What the Route tab holds, however deep under this screen it lies. */
function routeParams(navigator: Navigator | undefined): RouteParams[] {
  return (navigator?.routes ?? []).flatMap(({ name, params = {}, state }) =>
    name === 'route' ? [params] : routeParams(state),
  );
}

/** Opens Route with the station at one end, and the other end as it was. */
export function RouteButtons({
  station,
  mode,
}: {
  station: Station;
  mode: Mode;
}): ReactNode {
  const navigation = useNavigationContainerRef();
  const open = (end: 'from' | 'to'): void => {
    const held = routeParams(navigation.getRootState()).at(-1) ?? {};
    const opposite = held[end === 'from' ? 'to' : 'from'];
    // Where the station was the other end, the rider wants the way back.
    const other = opposite === station.id ? held[end] : opposite;
    const [from, to] =
      end === 'from' ? [station.id, other] : [other, station.id];
    setMode(mode);
    router.dismissTo(
      links.route(from, to, held.mode === 'all' ? 'all' : undefined),
    );
  };
  return (
    <Inline>
      <Button
        small
        icon={ArrowRightFromLine}
        label={t('stations.routeFrom')}
        onPress={() => open('from')}
        style={styles.button}
      />
      <Button
        small
        icon={ArrowRightToLine}
        label={t('stations.routeTo')}
        onPress={() => open('to')}
        style={styles.button}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: 10 },
});
