import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { deleteAccount, signOut } from '../../store/thunks/accountThunks';
import { OfflineNotice } from './OfflineNotice';
import { RequestDialog } from './RequestDialog';

export function SignOutDialog({ onClose }) {
  return (
    <RequestDialog
      icon="logout"
      title="Sign out on this phone?"
      message="Charging and your history keep working. Firmware updates, reports and Auto Charge pause until you sign in again."
      confirmLabel="Sign out"
      failureTitle="Couldn’t sign out"
      createThunk={signOut}
      onClose={onClose}
    />
  );
}

export function DeleteAccountDialog({ onClose }) {
  const [isDeleted, setIsDeleted] = useState(false);

  if (isDeleted) {
    return (
      <Dialog
        isVisible
        icon="check-bold"
        tone="success"
        title="Your account was deleted"
        message="You can keep charging without one."
        actions={<Button label="Done" onPress={onClose} />}
        onDismiss={onClose}
      />
    );
  }
  return (
    <RequestDialog
      isDestructive
      icon="trash-can-outline"
      title="Delete your account?"
      message="Your reports, diagnostics, and adapter and network links are erased for good. Sessions on this phone stay."
      confirmLabel="Delete for good"
      failureTitle="Couldn’t confirm the deletion"
      createThunk={deleteAccount}
      onSuccess={() => setIsDeleted(true)}
      onClose={onClose}
    >
      <OfflineNotice message="Connect to the internet to delete your account." />
    </RequestDialog>
  );
}
