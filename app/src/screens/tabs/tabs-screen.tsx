import { useIsFocused } from 'expo-router';
import { BottomTabBar, Tabs } from 'expo-router/js-tabs';
import Map from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Star from 'lucide-react-native/icons/star';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/core/strings';
import { fonts, useColors } from '@/core/theme';
import { SyncLine } from '@/features/sync';
import { OpeningTab, TAB_NAMES, lastTab, rememberTab } from './last-tab';

const ICONS = {
  map: Map,
  lines: Waypoints,
  stations: MapPin,
  route: Route,
  favorites: Star,
};

const BAR_HEIGHT = 56;

/** A screen that lies over the tabs has the line itself. */
const TabsFoot = (): ReactNode => useIsFocused() && <SyncLine />;

export function TabsScreen(): ReactNode {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const [opening] = useState(lastTab);
  return (
    <Tabs
      initialRouteName={opening}
      backBehavior="history"
      screenListeners={({ route }) => ({
        tabPress: () => rememberTab(route.name),
      })}
      tabBar={(props) => (
        <>
          <OpeningTab name={props.state.routes[props.state.index]!.name} />
          <TabsFoot />
          <BottomTabBar {...props} />
        </>
      )}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: 'below-icon',
        // Five labels cannot grow and still fit; the system's own bars do not.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: fonts.semibold,
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: 14,
        },
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      {TAB_NAMES.map((name) => {
        const Glyph = ICONS[name];
        return (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title: t(`common.tabs.${name}`),
              tabBarIcon: ({ focused }) => (
                <Glyph
                  size={23}
                  color={focused ? colors.accent : colors.secondary}
                />
              ),
            }}
          />
        );
      })}
    </Tabs>
  );
}
