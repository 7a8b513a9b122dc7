import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useProgress } from '../../hooks/useProgress';

const STROKE_WIDTH = 13;

function RingGraphic({ progress, label, size, color }) {
  const { colors } = useAppTheme();
  const { percent, animatedPercent, accessibilityProps } = useProgress(
    progress,
    label,
  );
  const [drawnPercent, setDrawnPercent] = useState(percent);

  useEffect(() => {
    const listenerId = animatedPercent.addListener(({ value }) =>
      setDrawnPercent(value),
    );
    return () => {
      animatedPercent.removeListener(listenerId);
      animatedPercent.stopAnimation();
    };
  }, [animatedPercent]);

  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <View {...accessibilityProps} style={StyleSheet.absoluteFill}>
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors.divider} />
        {drawnPercent > 0 && (
          <Circle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            strokeDashoffset={circumference * (1 - drawnPercent / 100)}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
    </View>
  );
}

/**
 * @param progress A fraction from 0 to 1.
 * @param children The readings in the center.
 */
export function ProgressRing({
  progress,
  label,
  size = 186,
  color = 'accent',
  children,
}) {
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <RingGraphic
        progress={progress}
        label={label}
        size={size}
        color={color}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
