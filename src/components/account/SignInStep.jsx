import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { IconTile } from '../common/IconTile';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { MessageHeading } from '../common/MessageHeading';

/** The layout of both sign-in steps. `children` stay above the keyboard. */
export function SignInStep({ icon, title, message, footer, onBack, children }) {
  const isShortScreen = useIsShortScreen();
  return (
    <Screen
      header={<ScreenHeader title="Sign in" onBack={onBack} />}
      footer={footer}
    >
      <View style={!isShortScreen && styles.introduction}>
        {!isShortScreen && <IconTile icon={icon} size={72} />}
        <MessageHeading title={title} message={message} />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
