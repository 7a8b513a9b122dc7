import { Text } from 'react-native';
import { Provider } from 'react-redux';
import { ServicesContext } from './hooks/useServices';

export function App({ store, services }) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <services.SafeAreaProvider>
          <Text role="heading">Voltspan</Text>
        </services.SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}
