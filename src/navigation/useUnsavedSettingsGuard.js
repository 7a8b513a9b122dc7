import { useStore } from 'react-redux';
import { ROUTES } from '../config/routeNames';
import { selectShouldConfirmLeaving } from '../store/slices/adapterSettingsSlice';

/**
 * Returns the tab navigator's `screenListeners`. With unsaved settings, a press
 * on another tab is passed to the Adapter screen, which asks before it leaves.
 */
export function useUnsavedSettingsGuard() {
  const store = useStore();
  return ({ navigation, route }) => ({
    tabPress(event) {
      const { routes, index } = navigation.getState();
      const isLeavingAdapter =
        routes[index].name === ROUTES.adapter && route.name !== ROUTES.adapter;
      if (isLeavingAdapter && selectShouldConfirmLeaving(store.getState())) {
        event.preventDefault();
        navigation.navigate(ROUTES.adapter, { requestedTab: route.name });
      }
    },
  });
}
