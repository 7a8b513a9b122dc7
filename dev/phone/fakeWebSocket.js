/** A WebSocket class for the in-memory backend. Going offline closes a socket. */
export function createFakeWebSocket({ phone, appProcess, backend }) {
  return class FakeWebSocket {
    isClosed = false;

    constructor(url, [, token]) {
      const startId = url.split('/').at(-1);
      this.subscription = appProcess.subscribe('change', () => {
        if (!phone.state.isOnline) {
          this.close();
        }
      });
      this.unsubscribe = backend.controls.subscribeToStart(
        { startId, token },
        message => this.deliverMessage(message),
      );
      if (!this.unsubscribe || !phone.state.isOnline) {
        this.close();
      }
    }

    async deliverMessage(message) {
      await appProcess.waitIfTerminated();
      if (!this.isClosed) {
        this.onmessage({ data: JSON.stringify(message) });
      }
    }

    async close() {
      this.isClosed = true;
      this.subscription.remove();
      this.unsubscribe?.();
      await appProcess.waitIfTerminated();
      this.onclose();
    }
  };
}
