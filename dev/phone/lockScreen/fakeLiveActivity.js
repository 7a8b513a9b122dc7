import { getLockScreenState, updateLockScreenState } from './lockScreenState';

const STOP_REQUEST_TIMEOUT_MS = 28_000;

/** The app's own LiveActivity module, with the rules that ActivityKit imposes. */
export function createFakeLiveActivity(phone, appProcess) {
  const getState = () => getLockScreenState(phone);
  let receiveRequest = null;

  function isRunning(sessionKey) {
    const { activity } = getState();
    return activity?.sessionKey === sessionKey && !activity.dismissAt;
  }

  function deliverNextRequest() {
    const [request, ...pendingStopRequests] =
      getState().pendingStopRequests.filter(
        ({ requestedAt }) => Date.now() - requestedAt < STOP_REQUEST_TIMEOUT_MS,
      );
    if (request && receiveRequest) {
      updateLockScreenState(phone, { pendingStopRequests });
      receiveRequest({
        requestId: String(request.requestedAt),
        sessionKey: request.sessionKey,
      });
      receiveRequest = null;
    }
  }

  async function removeActivities() {
    await appProcess.waitIfTerminated();
    if (getState().activity) {
      updateLockScreenState(phone, { activity: null });
    }
  }

  appProcess.subscribe('stopIntent', deliverNextRequest);

  return {
    removeActivities,

    areActivitiesEnabled: async () => getState().areActivitiesEnabled,

    async showActivity(sessionKey, contentJson, staleAt) {
      await appProcess.waitIfTerminated();
      if (!isRunning(sessionKey)) {
        await removeActivities();
        if (
          !getState().areActivitiesEnabled ||
          phone.state.appState === 'background'
        ) {
          throw new Error('ActivityKit refused to start the activity');
        }
      }
      const content = JSON.parse(contentJson);
      updateLockScreenState(phone, {
        activity: { sessionKey, content, staleAt },
      });
    },

    async finishActivity(sessionKey, contentJson, dismissAt) {
      await appProcess.waitIfTerminated();
      if (!isRunning(sessionKey)) {
        return false;
      }
      const content = JSON.parse(contentJson);
      updateLockScreenState(phone, {
        activity: { sessionKey, content, dismissAt },
      });
      return true;
    },

    waitForStopRequest: () =>
      new Promise(resolve => {
        receiveRequest = resolve;
        deliverNextRequest();
      }),

    completeStopRequest() {},
  };
}
