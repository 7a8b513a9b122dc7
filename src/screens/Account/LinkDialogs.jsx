import {
  linkAdapter,
  unlinkAdapter,
} from '../../store/thunks/accountLinkThunks';
import { describeLinkError } from './describeLinkError';
import { LinkRequirements } from './LinkRequirements';
import { OfflineNotice } from './OfflineNotice';
import { RequestDialog } from './RequestDialog';

export function LinkDialog({ onClose }) {
  return (
    <RequestDialog
      icon="link-variant-plus"
      title="Link this adapter?"
      message="You’ll get its firmware updates and can use Auto Charge. If a previous owner linked it, it moves to your account."
      confirmLabel="Link to my account"
      failureTitle="Couldn’t link the adapter"
      createThunk={linkAdapter}
      describeError={describeLinkError}
      onClose={onClose}
    >
      <LinkRequirements />
    </RequestDialog>
  );
}

export function UnlinkDialog({ link, onClose }) {
  return (
    <RequestDialog
      isDestructive
      icon="link-variant-off"
      title="Unlink this adapter?"
      message={`${link.serial} keeps charging as usual, but gets no firmware updates or Auto Charge until it’s linked again.`}
      confirmLabel="Unlink"
      failureTitle="Couldn’t unlink the adapter"
      createThunk={() => unlinkAdapter(link)}
      onClose={onClose}
    >
      <OfflineNotice message="Connect to the internet to unlink the adapter." />
    </RequestDialog>
  );
}
