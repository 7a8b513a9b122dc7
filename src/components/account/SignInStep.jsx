import { FormHeading } from '../common/FormHeading';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';

/** The layout of both sign-in steps. `children` stay above the keyboard. */
export function SignInStep({ icon, title, message, footer, onBack, children }) {
  return (
    <Screen
      header={<ScreenHeader title="Sign in" onBack={onBack} />}
      footer={footer}
    >
      <FormHeading icon={icon} title={title} message={message} />
      {children}
    </Screen>
  );
}
