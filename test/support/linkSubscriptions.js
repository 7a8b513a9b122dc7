import { getServices } from './getServices';

/**
 * Returns a set that holds every AdapterLink subscription that `store` makes
 * from now on, for as long as it is open.
 */
export function trackLinkSubscriptions(store) {
  const link = getServices(store).adapterLink;
  const subscriptions = new Set();
  for (const methodName of ['onStatus', 'onSample', 'onDisconnect']) {
    const subscribe = link[methodName];
    link[methodName] = listener => {
      const unsubscribe = subscribe(listener);
      subscriptions.add(unsubscribe);
      return () => {
        subscriptions.delete(unsubscribe);
        unsubscribe();
      };
    };
  }
  return subscriptions;
}
