import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/layout/Screen';
import { AdapterIllustration } from '../../components/welcome/AdapterIllustration';
import { Wordmark } from '../../components/welcome/Wordmark';
import { ROUTES } from '../../config/routeNames';
import { spacing } from '../../config/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { selectHasStoredSessions } from '../../store/selectors/historySelectors';

const ILLUSTRATION_DESIGN_WIDTH = 390;

export function WelcomeScreen({ navigation }) {
  const { width } = useSafeAreaFrame();
  const isNarrow = useIsNarrow();
  const hasSessions = useSelector(selectHasStoredSessions);

  return (
    <Screen
      isHeroExpanded
      hero={
        <>
          <View style={styles.header}>
            <Wordmark />
            <View style={styles.links}>
              {hasSessions && (
                <Button
                  label="History"
                  icon={isNarrow ? null : 'history'}
                  variant="tonal"
                  isCompact
                  onPress={() => navigation.navigate(ROUTES.history)}
                />
              )}
              <IconButton
                icon="cog-outline"
                label="Settings"
                onPress={() => navigation.navigate(ROUTES.settings)}
              />
            </View>
          </View>
          <AdapterIllustration
            scale={Math.min(1, width / ILLUSTRATION_DESIGN_WIDTH)}
          />
        </>
      }
      footer={
        <>
          <Button
            label="Connect adapter"
            icon="bluetooth"
            onPress={() => navigation.navigate(ROUTES.pairing)}
          />
          <Button
            label="Try without an adapter"
            variant="outline"
            onPress={() => navigation.navigate(ROUTES.simulation)}
          />
        </>
      }
      contentStyle={[styles.content, isNarrow && styles.narrowContent]}
    >
      <AppText
        role="heading"
        variant="display"
        maxFontSizeMultiplier={1.2}
        style={!isNarrow && styles.headline}
      >
        {'See every charge\nas it happens'}
      </AppText>
      <AppText color="textSecondary" style={!isNarrow && styles.description}>
        Watch, stop and tune fast charging from your phone. No account needed.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 3,
    paddingLeft: spacing.sm,
  },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: 28,
    paddingBottom: spacing.xl,
  },
  narrowContent: { paddingTop: 20, paddingBottom: spacing.md },
  headline: { fontSize: 32, lineHeight: 38 },
  description: { fontSize: 16, lineHeight: 23 },
});
