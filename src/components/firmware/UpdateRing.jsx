import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { getOverallProgress } from '../../domain/firmware';
import { AppText } from '../common/AppText';
import { ProgressRing } from '../common/ProgressRing';

// The caption must fit inside the ring.
const MAX_FONT_SCALE = 1.15;

export function UpdateRing({ update, caption, isPaused }) {
  const progress = getOverallProgress(update);
  const { fromVersion, release } = update;
  return (
    <>
      <ProgressRing
        progress={progress}
        label="Update progress"
        size={166}
        color={isPaused ? 'warningFill' : 'accent'}
      >
        <AppText variant="reading" isTabular style={styles.percent}>
          {Math.round(progress * 100)}%
        </AppText>
        <AppText
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {caption}
        </AppText>
      </ProgressRing>
      <AppText weight="semiBold" isCentered style={styles.versions}>
        {fromVersion} → {release.version}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  percent: { fontSize: 42, lineHeight: 48, letterSpacing: -1 },
  versions: { marginTop: spacing.md },
});
