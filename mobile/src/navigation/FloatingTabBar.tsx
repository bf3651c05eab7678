import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import {
  BackgroundFade,
  Icon,
  Text,
  Touchable,
  useTabBarLayout,
  type IconName,
} from '../components/ui';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import type { TabParamList } from './routes';

const tabIcons: Record<keyof TabParamList, { selected: IconName; unselected: IconName }> = {
  Today: { selected: 'home', unselected: 'home-outline' },
  Calendar: { selected: 'calendar-blank', unselected: 'calendar-blank-outline' },
  Tasks: { selected: 'check-circle', unselected: 'check-circle-outline' },
  Calls: { selected: 'phone', unselected: 'phone-outline' },
  Settings: { selected: 'cog', unselected: 'cog-outline' },
};

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress(): void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps) {
  const styles = useStyles();
  const color = isSelected ? 'primaryText' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      haptic="light"
      onPress={onPress}
      style={styles.tab}
    >
      {/* Android loses the corner radius of a flattened view that gains a background later. */}
      <View collapsable={false} style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={tabIcons[name][isSelected ? 'selected' : 'unselected']} color={color} />
      </View>
      <Text variant="tabLabel" weight={isSelected ? 'bold' : 'semibold'} color={color}>
        {name}
      </Text>
    </Touchable>
  );
}

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();

  const { bottom } = useTabBarLayout();

  function selectTab({ key, name }: (typeof state.routes)[number]) {
    // The screen that is already selected scrolls to its top on this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.container, { paddingBottom: bottom }]}>
      <BackgroundFade fadeFraction={0.2} />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabParamList}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: sizes.maxContentWidth - 2 * spacing.lg,
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.header,
    backgroundColor: colors.tabBar,
    boxShadow: shadows.tabBar,
  },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
  indicator: {
    width: 52,
    height: 32,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedIndicator: { backgroundColor: colors.surfaceVariant },
}));
