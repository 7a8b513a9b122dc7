import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectCanRefreshAccountData } from '../../store/selectors/accountSelectors';
import { selectFirmwareStatus } from '../../store/selectors/firmwareSelectors';
import { updateResultDismissed } from '../../store/slices/firmwareSlice';
import { checkFirmware } from '../../store/thunks/firmwareThunks';
import {
  CheckFailedView,
  CheckingView,
  NotLinkedView,
  OfflineView,
  SignedOutView,
  UpToDateView,
} from './CheckViews';
import { AvailableView, FailedView, RevertedView } from './InstallViews';
import { InstalledView, UnconfirmedView } from './ResultViews';
import { UpdatingView } from './UpdatingView';

const VIEWS_BY_STATUS = {
  signedOut: SignedOutView,
  notLinked: NotLinkedView,
  offline: OfflineView,
  checking: CheckingView,
  checkFailed: CheckFailedView,
  upToDate: UpToDateView,
  available: AvailableView,
  updating: UpdatingView,
  failed: FailedView,
  reverted: RevertedView,
  unconfirmed: UnconfirmedView,
  installed: InstalledView,
};

/** Only presents the update, which continues after this screen closes. */
export function FirmwareScreen() {
  const dispatch = useDispatch();
  const canCheck = useSelector(selectCanRefreshAccountData);
  const StatusView = VIEWS_BY_STATUS[useSelector(selectFirmwareStatus)];

  useEffect(() => {
    if (canCheck) {
      dispatch(checkFirmware());
    }
  }, [canCheck, dispatch]);

  useEffect(() => () => dispatch(updateResultDismissed()), [dispatch]);

  return <StatusView />;
}
