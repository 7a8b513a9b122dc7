import { StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider, useSelector } from 'react-redux';
import { AppearanceProvider } from './components/layout/AppearanceProvider';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { useAppTheme } from './hooks/useAppTheme';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { selectIsStarted } from './store/slices/phoneSlice';

/** Shows the launch screen's color until the stored pairing selects the first route. */
function AppContent() {
  const { colors } = useAppTheme();
  const isStarted = useSelector(selectIsStarted);
  if (!isStarted) {
    return (
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.hero }]}>
        <StatusBar barStyle="light-content" />
      </View>
    );
  }
  return <RootNavigator />;
}

export function App({ store, services }) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <services.SafeAreaProvider>
          <GestureHandlerRootView>
            <AppearanceProvider>
              <ErrorBoundary>
                <AppContent />
              </ErrorBoundary>
            </AppearanceProvider>
          </GestureHandlerRootView>
        </services.SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}
