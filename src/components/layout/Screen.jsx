import { NavigationContext } from '@react-navigation/native';
import { useContext, useState } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config/theme';
import { IsOnHeroContext, useAppTheme } from '../../hooks/useAppTheme';
import { useIsInTab } from '../../hooks/useIsInTab';
import { FocusedStatusBar } from './FocusedStatusBar';
import { Hero } from './Hero';

const METRICS_OVERLAP = 32;

/** The space below the content: for the tab bar's raised disc, or the home indicator. */
function useBottomPadding() {
  const insets = useSafeAreaInsets();
  const isInTab = useIsInTab();
  return isInTab ? spacing.xl : Math.max(insets.bottom, spacing.lg);
}

/**
 * The container of every screen.
 *
 * @param header Pinned below the status bar.
 * @param hero The content of a Hero, which scrolls with `children`.
 * @param isHeroExpanded Gives the free height to the hero, not to `children`.
 * @param metrics A card that overlaps the bottom of the hero.
 * @param footer The main action, pinned above the tab bar or the keyboard.
 * @param list FlatList props, for virtualized rows below `children`. The rows
 *   set their own margins.
 */
export function Screen({
  header,
  hero,
  isHeroExpanded,
  metrics,
  footer,
  list,
  contentStyle,
  children,
}) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const [isScrolled, setIsScrolled] = useState(false);
  const isInNavigator = Boolean(useContext(NavigationContext));
  const hasHero = Boolean(hero);
  const isHeroUnderStatusBar = hasHero && !header;
  const heroFill = { backgroundColor: colors.hero };
  const scrollProps = {
    tabIndex: 0,
    alwaysBounceVertical: false,
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 16,
    onScroll: event => setIsScrolled(event.nativeEvent.contentOffset.y > 0),
  };

  const content = (
    <>
      {hasHero && <View style={[styles.overscrollFill, heroFill]} />}
      {hasHero && (
        <Hero
          style={[
            isHeroUnderStatusBar && { paddingTop: insets.top },
            isHeroExpanded && styles.expanded,
            metrics && styles.heroAboveMetrics,
          ]}
        >
          {hero}
        </Hero>
      )}
      {metrics && <View style={styles.metrics}>{metrics}</View>}
      <View
        style={[
          styles.content,
          hasHero && styles.contentBelowHero,
          !isHeroExpanded && !list && styles.expanded,
          !footer && !list && { paddingBottom: bottomPadding },
          contentStyle,
        ]}
      >
        {children}
      </View>
    </>
  );

  return (
    <KeyboardAvoidingView
      // Android is edge-to-edge, so its window does not resize for the keyboard either.
      behavior="padding"
      keyboardVerticalOffset={footer ? spacing.md - bottomPadding : 0}
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      {isInNavigator && <FocusedStatusBar isOnHero={hasHero} />}
      {!isHeroUnderStatusBar && (
        <View
          style={[
            hasHero ? heroFill : styles.header,
            { paddingTop: insets.top },
          ]}
        >
          <IsOnHeroContext value={hasHero}>{header}</IsOnHeroContext>
        </View>
      )}
      {list ? (
        <FlatList
          {...scrollProps}
          {...list}
          ListHeaderComponent={content}
          contentContainerStyle={!footer && { paddingBottom: bottomPadding }}
        />
      ) : (
        <ScrollView {...scrollProps} contentContainerStyle={styles.expanded}>
          {content}
        </ScrollView>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomPadding }]}>
          {footer}
        </View>
      )}
      {isHeroUnderStatusBar && isScrolled && (
        <View
          style={[styles.statusBarFill, heroFill, { height: insets.top }]}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  expanded: { flexGrow: 1 },
  header: { paddingHorizontal: spacing.lg },
  overscrollFill: {
    position: 'absolute',
    top: -1000,
    width: '100%',
    height: 1000,
  },
  heroAboveMetrics: { paddingBottom: METRICS_OVERLAP + spacing.md },
  metrics: { marginTop: -METRICS_OVERLAP, paddingHorizontal: spacing.lg },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
  },
  contentBelowHero: { paddingTop: spacing.md },
  footer: { gap: 10, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  statusBarFill: { position: 'absolute', top: 0, width: '100%' },
});
