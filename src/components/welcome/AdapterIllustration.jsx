import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Line,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { spacing } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';

const CANVAS_SIZE = 332;
const ADAPTER_HEIGHT = 174;
const CONNECTOR_SIZE = 72;

function Connector({ icon, label }) {
  return (
    <View>
      <IconTile icon={icon} size={CONNECTOR_SIZE} isRound />
      <AppText
        variant="label"
        weight="semiBold"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={1.4}
        style={styles.connectorLabel}
      >
        {label}
      </AppText>
    </View>
  );
}

/** Coordinates are relative to the center of the adapter. */
function AdapterBody() {
  const { colors } = useAppTheme();
  const radius = CANVAS_SIZE / 2;
  return (
    <Svg
      width={CANVAS_SIZE}
      height={CANVAS_SIZE}
      viewBox={`${-radius} ${-radius} ${CANVAS_SIZE} ${CANVAS_SIZE}`}
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id="adapterGlow">
          <Stop offset={0.3} stopColor={colors.heroGlow} stopOpacity={0.62} />
          <Stop offset={0.55} stopColor={colors.heroGlow} stopOpacity={0.24} />
          <Stop offset={0.78} stopColor={colors.heroGlow} stopOpacity={0.06} />
          <Stop offset={1} stopColor={colors.heroGlow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={radius} fill="url(#adapterGlow)" />
      <Rect
        x={-66}
        y={-87}
        width={132}
        height={ADAPTER_HEIGHT}
        rx={40}
        fill={colors.onHero}
        opacity={0.1}
      />
      <Line
        x1={-94}
        x2={94}
        stroke={colors.accent}
        strokeWidth={3}
        strokeDasharray={[3, 3]}
      />
      <Rect
        x={-54}
        y={-75}
        width={108}
        height={150}
        rx={28}
        fill={colors.onHero}
      />
      <Rect
        x={-22}
        y={38}
        width={44}
        height={7}
        rx={3.5}
        fill={colors.accent}
      />
    </Svg>
  );
}

export function AdapterIllustration({ scale }) {
  return (
    <View
      accessible
      role="img"
      aria-label="The adapter connects a CCS2 charger to a GB/T car"
      style={[
        styles.container,
        { minHeight: ADAPTER_HEIGHT * scale + spacing.lg },
      ]}
    >
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <AdapterBody />
        <Connector icon="ev-plug-ccs2" label="CCS2" />
        <Icon
          name="lightning-bolt"
          size={60}
          color="hero"
          style={styles.bolt}
        />
        <Connector icon="car-electric" label="GB/T" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  canvas: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: CANVAS_SIZE,
    height: CANVAS_SIZE,
  },
  bolt: { marginBottom: 30 },
  connectorLabel: {
    position: 'absolute',
    top: CONNECTOR_SIZE + spacing.sm,
    width: CONNECTOR_SIZE,
  },
});
