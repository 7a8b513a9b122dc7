import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { MessageState } from '../../components/common/MessageState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ROUTES } from '../../config/routeNames';
import { selectExpiredEmail } from '../../store/slices/accountSlice';

/**
 * What a cloud screen renders instead of itself while signed out. Signing in
 * returns to that screen, which stays mounted meanwhile.
 */
export function SignInPrompt({ screenTitle, icon, title, message }) {
  const navigation = useNavigation();
  const isExpired = useSelector(selectExpiredEmail) !== null;

  return (
    <Screen
      header={<ScreenHeader title={screenTitle} onBack={navigation.goBack} />}
      footer={
        <Button
          label="Sign in"
          onPress={() => navigation.navigate(ROUTES.signIn)}
        />
      }
    >
      {isExpired ? (
        <MessageState
          icon="account-clock-outline"
          tone="warning"
          title="Your sign-in has expired"
          message="Sign in again to continue. Everything on this phone is still here."
        />
      ) : (
        <MessageState icon={icon} title={title} message={message} />
      )}
    </Screen>
  );
}
