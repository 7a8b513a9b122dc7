import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { DestructiveRow } from '../../components/common/DestructiveRow';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Section } from '../../components/layout/Section';
import { ROUTES } from '../../config/routeNames';
import { selectAccountLinkStatus } from '../../store/selectors/accountSelectors';
import {
  selectAccount,
  selectExpiredEmail,
  selectLinkedAdapters,
} from '../../store/slices/accountSlice';
import { selectIsPaired } from '../../store/slices/adapterSlice';
import { DeleteAccountDialog, SignOutDialog } from './AccountDialogs';
import { LinkDialog, UnlinkDialog } from './LinkDialogs';

function SignInCard({ onOpenDialog }) {
  const navigation = useNavigation();
  const isExpired = useSelector(selectExpiredEmail) !== null;
  const openSignIn = () => navigation.navigate(ROUTES.signIn);

  if (isExpired) {
    return (
      <ListCard>
        <ListRow
          icon="account-clock-outline"
          iconTone="warning"
          title="Your sign-in has expired"
          subtitle="Sign in again to use your account"
          onPress={openSignIn}
        />
        <ListRow
          icon="logout"
          title="Stay signed out"
          trailing={null}
          onPress={() => onOpenDialog({ Component: SignOutDialog })}
        />
      </ListCard>
    );
  }
  return (
    <ListCard>
      <ListRow
        icon="account-outline"
        title="Sign in"
        subtitle="For updates, reports and Auto Charge"
        aria-label="Sign in"
        onPress={openSignIn}
      />
    </ListCard>
  );
}

function AccountCard({ account, onOpenDialog }) {
  const links = useSelector(selectLinkedAdapters);
  const linkStatus = useSelector(selectAccountLinkStatus);
  const isPaired = useSelector(selectIsPaired);

  return (
    <ListCard>
      <ListRow
        icon="account"
        iconTone="primary"
        title="Signed in"
        subtitle={account.email}
      />
      {isPaired && linkStatus !== 'linked' && (
        <ListRow
          icon="link-variant-plus"
          title="Link adapter"
          subtitle="Needed for updates and Auto Charge"
          aria-label="Link adapter"
          onPress={() => onOpenDialog({ Component: LinkDialog })}
        />
      )}
      {links?.map(link => (
        <ListRow
          key={link.id}
          icon="link-variant"
          title="Linked adapter"
          subtitle={link.serial}
          aria-label={`Linked adapter ${link.serial}`}
          onPress={() => onOpenDialog({ Component: UnlinkDialog, link })}
        />
      ))}
      <ListRow
        icon="logout"
        title="Sign out"
        trailing={null}
        onPress={() => onOpenDialog({ Component: SignOutDialog })}
      />
      <DestructiveRow
        icon="trash-can-outline"
        title="Delete account"
        onPress={() => onOpenDialog({ Component: DeleteAccountDialog })}
      />
    </ListCard>
  );
}

/** A dialog outlives the sign-in, so that it can report a 401 as its failure. */
export function AccountSection() {
  const account = useSelector(selectAccount);
  const [dialog, setDialog] = useState(null);

  return (
    <Section title="Account">
      {account ? (
        <AccountCard account={account} onOpenDialog={setDialog} />
      ) : (
        <SignInCard onOpenDialog={setDialog} />
      )}
      {dialog && (
        <dialog.Component link={dialog.link} onClose={() => setDialog(null)} />
      )}
    </Section>
  );
}
