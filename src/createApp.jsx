import { App } from './App';
import { createStore } from './store/createStore';

/** Starts the store from `services` and returns the root component. */
export function createApp(services) {
  const store = createStore(services);
  return function Root() {
    return <App store={store} services={services} />;
  };
}
