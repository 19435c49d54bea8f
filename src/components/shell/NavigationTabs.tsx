import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { getTabBarMode } from '@/navigation/tabBarMode';
import { BORDER_WIDTH, CORNER, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';
import { getFloatingSurface } from '@/theme/surfaces';
import { SLOW_TRANSITION } from '@/theme/transitions';

import { NavigationTab } from './NavigationTab';

const RAIL_WIDTH = 104;

/** The tab bar, in the form that `getTabBarMode` selects for the window. */
export function NavigationTabs({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const mode = getTabBarMode(useWindowDimensions());
  const isRail = mode === 'rail';
  const insetStyle = {
    bar: { paddingBottom: insets.bottom },
    card: { marginBottom: insets.bottom + SPACE.md },
    rail: { paddingLeft: insets.left, paddingTop: insets.top, paddingBottom: insets.bottom },
  }[mode];

  function selectTab({ key, name }: { key: string; name: string }) {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View style={[styles.container, styles[mode], insetStyle]}>
      <View role="tablist" style={isRail ? styles.column : styles.row}>
        <SelectionMark key={mode} index={state.index} count={state.routes.length} isRail={isRail} />
        {state.routes.map((route, index) => (
          <NavigationTab
            key={route.key}
            options={descriptors[route.key]?.options ?? {}}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

function SelectionMark({
  index,
  count,
  isRail,
}: {
  index: number;
  count: number;
  isRail: boolean;
}) {
  const styles = useStyles();
  const animatedIndex = useDerivedValue(() => withTiming(index, SLOW_TRANSITION));
  const slideStyle = useAnimatedStyle(() => {
    const offset = `${(100 * animatedIndex.get()) / count}%` as const;
    const size = `${100 / count}%` as const;
    return isRail ? { top: offset, height: size, right: 0 } : { left: offset, width: size, top: 0 };
  });
  return (
    <Animated.View style={[styles.markSlot, slideStyle]}>
      <View style={[styles.mark, isRail && styles.verticalMark]} />
    </Animated.View>
  );
}

const useStyles = defineStyles((colors) => ({
  container: { backgroundColor: colors.chrome, borderColor: colors.hairline },
  bar: { borderTopWidth: BORDER_WIDTH },
  rail: { borderRightWidth: BORDER_WIDTH },
  card: { ...getFloatingSurface(colors), alignSelf: 'center', width: 520, marginTop: SPACE.sm },
  row: { flexDirection: 'row', minHeight: 56 },
  column: { flex: 1, width: RAIL_WIDTH },
  markSlot: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  mark: { width: 28, height: 3, borderRadius: CORNER.pill, backgroundColor: colors.accent },
  verticalMark: { width: 3, height: 28 },
}));
