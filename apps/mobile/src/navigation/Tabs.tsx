import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { Icon, Text, useColor, type IconName } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { GroupsScreen } from '@/features/groups/GroupsScreen';
import { HomeScreen } from '@/features/home/HomeScreen';
import { useFirstOffer } from '@/features/paywall/useFirstOffer';
import { ProfileScreen } from '@/features/profile/ProfileScreen';
import { ProgramsScreen } from '@/features/programs/ProgramsScreen';
import { ProgressScreen } from '@/features/progress/ProgressScreen';
import { ResumeBars } from '@/features/session/ResumeBars';
import { t } from '@/i18n';
import type { TabRoutes } from '@/routes';
import { FrozenWhileCovered } from './FrozenWhileCovered';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'house',
  Programs: 'layers',
  Progress: 'chart-no-axes-column',
  Groups: 'users',
  Profile: 'user',
};

const BAR_HEIGHT = 58;

function tabBar(props: BottomTabBarProps): ReactNode {
  const { routes, index } = props.state;
  return (
    <>
      <ResumeBars isOnHome={routes[index]?.name === 'Home'} />
      <BottomTabBar {...props} />
    </>
  );
}

function TabNavigator(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const tabBarStyle = {
    backgroundColor: useColor('card'),
    borderColor: useColor('wash'),
    height: BAR_HEIGHT + bottom,
    paddingTop: 2,
  };
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        freezeOnBlur: true,
        tabBarStyle,
        tabBarAccessibilityLabel: t(`app.tabs.${name}`),
        tabBarIcon: ({ focused }) => (
          <Icon name={TAB_ICONS[name]} tone={focused ? 'accent' : 'quiet'} size={24} />
        ),
        tabBarLabel: ({ focused }) => (
          // On the narrowest phones, the longest name needs its tab's padding too.
          <View className="-mx-1">
            <Text
              variant={focused ? 'tag' : 'caption'}
              tone={focused ? 'accent' : 'quiet'}
              allowFontScaling={false}
            >
              {t(`app.tabs.${name}`)}
            </Text>
          </View>
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={{ freezeOnBlur: false }} />
      <Tab.Screen name="Programs" component={ProgramsScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
      <Tab.Screen name="Groups" component={GroupsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

export function Tabs(): ReactNode {
  useFirstOffer();
  return (
    <FrozenWhileCovered>
      <TabNavigator />
    </FrozenWhileCovered>
  );
}
