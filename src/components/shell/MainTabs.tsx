import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Easing, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { getTabBarMode } from '@/navigation/tabBarMode';
import { FAST_TRANSITION } from '@/theme/transitions';

import { Icon, type IconName } from '../Icon';
import { useUnreadBadge } from '../messages/useUnreadBadge';
import { NavigationTabs } from './NavigationTabs';

const DRIFT_DISTANCE = 20;

const CROSS_FADE: BottomTabNavigationOptions = {
  transitionSpec: {
    animation: 'timing',
    config: { duration: FAST_TRANSITION.duration, easing: Easing.out(Easing.cubic) },
  },
  sceneStyleInterpolator: ({ current: { progress } }) => {
    const interpolate = (outputRange: number[]) =>
      progress.interpolate({ inputRange: [-1, 0, 1], outputRange });
    return {
      sceneStyle: {
        opacity: interpolate([0, 1, 0]),
        transform: [{ translateX: interpolate([-DRIFT_DISTANCE, 0, DRIFT_DISTANCE]) }],
      },
    };
  },
};

/** The names of the icons that have an outline variant too. */
type TabIcon<Name = IconName> = Name extends `${infer Filled extends IconName}-outline`
  ? Filled
  : never;

function getTabOptions(title: string, icon: TabIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={size}
        tone={focused ? 'accent' : 'faint'}
      />
    ),
  };
}

export function MainTabs() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const unreadBadge = useUnreadBadge();
  const isRail = getTabBarMode(useWindowDimensions()) === 'rail';
  const transition = useReducedMotion() ? {} : CROSS_FADE;
  // The tab bar covers the inset on its own side.
  const screenInsets = isRail ? { ...insets, left: 0 } : { ...insets, bottom: 0 };

  return (
    <Tabs
      tabBar={(props) => <NavigationTabs {...props} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isRail ? 'left' : 'bottom',
        ...transition,
      }}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      )}
    >
      <Tabs.Screen
        name="index"
        options={getTabOptions(t('common.tabs.devices'), 'tablet-landscape')}
      />
      <Tabs.Screen name="local" options={getTabOptions(t('common.tabs.local'), 'wifi')} />
      <Tabs.Screen name="projects" options={getTabOptions(t('common.tabs.projects'), 'layers')} />
      <Tabs.Screen
        name="messages"
        options={{
          ...getTabOptions(t('common.tabs.messages'), 'notifications'),
          tabBarBadge: unreadBadge,
        }}
      />
      <Tabs.Screen
        name="account"
        options={getTabOptions(t('common.tabs.account'), 'person-circle')}
      />
    </Tabs>
  );
}
