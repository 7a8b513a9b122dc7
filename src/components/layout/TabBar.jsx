import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { radii, spacing } from '../../config/theme';
import { useAnimatedTarget } from '../../hooks/useAnimatedTarget';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ScalePressable } from '../common/ScalePressable';

const DISC_SIZE = 48;
const DISC_BORDER_WIDTH = 5;
const DISC_OVERHANG = 18;

function Tab({ label, icon, isSelected, onPress }) {
  return (
    <ScalePressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      isRepeatable
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        name={icon}
        size={24}
        color="textSecondary"
        style={isSelected && styles.hidden}
      />
      <AppText
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={isSelected ? 'primary' : 'textSecondary'}
        maxFontSizeMultiplier={1.25}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </ScalePressable>
  );
}

/**
 * React Navigation's `tabBar`. Each screen names its icon in the `iconName`
 * option. With `isFullBleed`, it extends behind the bar's rounded corners.
 */
export function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useAppTheme();
  const tabWidth = useSafeAreaFrame().width / state.routes.length;
  const translateX = useAnimatedTarget(state.index).interpolate({
    inputRange: [0, 1],
    outputRange: [0, tabWidth],
  });
  const icons = state.routes.map(
    route => descriptors[route.key].options.iconName,
  );
  const { isFullBleed } = descriptors[state.routes[state.index].key].options;
  const fill = { backgroundColor: colors.card };
  // Separates the bar from cards, which have the same fill.
  const topEdge = `0 -1px 0 ${colors.border}`;
  const paddingBottom = Math.max(insets.bottom - spacing.md, spacing.xs);

  function selectTab(route) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        isFullBleed && styles.overlapping,
        fill,
        { paddingBottom, boxShadow: topEdge },
      ]}
    >
      <Animated.View
        style={[
          styles.discSlot,
          { width: tabWidth, transform: [{ translateX }] },
        ]}
      >
        <View style={[styles.discBorder, fill]}>
          <IconTile
            icon={icons[state.index]}
            tone="primary"
            size={DISC_SIZE}
            isRound
          />
        </View>
      </Animated.View>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          label={route.name}
          icon={icons[index]}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopLeftRadius: radii.tabBar,
    borderTopRightRadius: radii.tabBar,
  },
  overlapping: { marginTop: -radii.tabBar },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingTop: 10,
    paddingBottom: spacing.xs,
  },
  hidden: { opacity: 0 },
  discSlot: {
    position: 'absolute',
    top: -DISC_OVERHANG,
    left: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  discBorder: { padding: DISC_BORDER_WIDTH, borderRadius: radii.round },
});
