import { render } from '@testing-library/react-native';
import { FakeSafeAreaProvider } from '../../dev/phone/FakeSafeAreaProvider';
import { AppearanceProvider } from '../../src/components/layout/AppearanceProvider';

function Providers({ children }) {
  return (
    <FakeSafeAreaProvider>
      <AppearanceProvider>{children}</AppearanceProvider>
    </FakeSafeAreaProvider>
  );
}

/** Renders a presentational component with the theme and fake timers. */
export function renderComponent(element) {
  jest.useFakeTimers();
  return render(element, { wrapper: Providers });
}
