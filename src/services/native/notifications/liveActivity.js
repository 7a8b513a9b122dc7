import { DISPLAY_LIFETIMES_MS } from './displayLifetimes';

/** The charging display as an iOS Live Activity. */
export function createLiveActivity(LiveActivity) {
  return {
    /** Resolves false when no activity is running and none can be started. */
    async showDisplay({ sessionKey, content, updatedAt }) {
      const contentJson = JSON.stringify(content);
      const expiresAt = updatedAt + DISPLAY_LIFETIMES_MS[content.phase];
      if (content.phase === 'ended') {
        return LiveActivity.finishActivity(sessionKey, contentJson, expiresAt);
      }
      try {
        await LiveActivity.showActivity(sessionKey, contentJson, expiresAt);
        return true;
      } catch {
        return false;
      }
    },

    cancelDisplay: () => LiveActivity.removeActivities(),

    onAction(handler) {
      let isSubscribed = true;

      async function receiveStopRequest() {
        const { requestId, sessionKey } =
          await LiveActivity.waitForStopRequest();
        if (isSubscribed) {
          receiveStopRequest();
          await handler({ type: 'stop', sessionKey });
        }
        LiveActivity.completeStopRequest(requestId);
      }

      receiveStopRequest();
      return () => {
        isSubscribed = false;
      };
    },
  };
}
