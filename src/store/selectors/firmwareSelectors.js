import { compareVersions, listUpdateBlockers } from '../../domain/firmware';
import { selectIsSignedIn } from '../slices/accountSlice';
import { selectPairedAdapter } from '../slices/adapterSlice';
import { selectIsConnected } from '../slices/connectionSlice';
import {
  selectCheckStatus,
  selectInstall,
  selectIsImageCached,
  selectIsUpdateRunning,
  selectRelease,
  selectUpdate,
} from '../slices/firmwareSlice';
import { selectIsOnline } from '../slices/phoneSlice';
import { selectAccountLinkStatus } from './accountSelectors';
import { selectIsSessionActive } from './sessionSelectors';

/** As last reported by the paired adapter. */
export function selectFirmwareVersion(state) {
  return selectPairedAdapter(state)?.firmwareVersion ?? null;
}

export function selectUpdateBlockers(state, batteryPercent) {
  return listUpdateBlockers({
    isConnected: selectIsConnected(state),
    isSessionActive: selectIsSessionActive(state),
    batteryPercent,
  });
}

/** Adds 'offline' when the update would have to start with a download. */
export function selectInstallBlockers(state, batteryPercent) {
  const blockers = selectUpdateBlockers(state, batteryPercent);
  const canGetImage = selectIsOnline(state) || selectIsImageCached(state);
  return canGetImage ? blockers : [...blockers, 'offline'];
}

function selectInstallAttempt(state) {
  const update = selectUpdate(state);
  return update?.isDownloadOnly ? null : update;
}

/**
 * What the Firmware row and screen present: updating, unconfirmed, installed,
 * signedOut, notLinked, failed, reverted, available, offline, checking,
 * checkFailed or upToDate.
 */
export function selectFirmwareStatus(state) {
  const install = selectInstall(state);
  if (selectInstallAttempt(state) && selectIsUpdateRunning(state)) {
    return 'updating';
  }
  if (install && install.outcome !== 'reverted' && !install.isAcknowledged) {
    return install.outcome;
  }
  if (!selectIsSignedIn(state)) {
    return 'signedOut';
  }
  if (selectAccountLinkStatus(state) === 'notLinked') {
    return 'notLinked';
  }
  return selectNewerReleaseStatus(state) ?? selectReleaseCheckStatus(state);
}

function selectNewerReleaseStatus(state) {
  const release = selectRelease(state);
  if (
    !release ||
    compareVersions(release.version, selectFirmwareVersion(state)) <= 0
  ) {
    return null;
  }
  if (selectInstallAttempt(state)?.release.sha256 === release.sha256) {
    return 'failed';
  }
  const install = selectInstall(state);
  const isReverted =
    install?.outcome === 'reverted' && install.toVersion === release.version;
  return isReverted ? 'reverted' : 'available';
}

function selectReleaseCheckStatus(state) {
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  const statuses = { checked: 'upToDate', failed: 'checkFailed' };
  return statuses[selectCheckStatus(state)] ?? 'checking';
}
