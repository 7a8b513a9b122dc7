/** A Notifier that records its calls and emits actions. */
export function createFakeNotifier() {
  const calls = [];
  let handleAction = null;

  return {
    async show(notification) {
      calls.push({ method: 'show', id: notification.id, notification });
    },

    async cancel(id) {
      calls.push({ method: 'cancel', id });
    },

    onAction(handler) {
      handleAction = handler;
      return () => {
        handleAction = null;
      };
    },

    /** Every notification passed to `show` with `id`, oldest first. */
    listShown: id =>
      calls
        .filter(call => call.method === 'show' && call.id === id)
        .map(call => call.notification),

    /** The notification with `id`, or null when it is cancelled or was never shown. */
    getVisible: id =>
      calls.findLast(call => call.id === id)?.notification ?? null,

    /** @param {'start'|'dismiss'|'stop'} type */
    emitAction(type, sessionKey) {
      return handleAction({ type, sessionKey });
    },
  };
}
