import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { IconTile } from './IconTile';
import { LiveRegion } from './LiveRegion';
import { MessageHeading } from './MessageHeading';

/** Introduces a single field. A short screen omits the icon, to fit the keyboard. */
export function FormHeading({ icon, title, message }) {
  const isShortScreen = useIsShortScreen();
  return (
    <LiveRegion style={!isShortScreen && styles.heading}>
      {!isShortScreen && <IconTile icon={icon} size={72} />}
      <MessageHeading title={title} message={message} />
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
