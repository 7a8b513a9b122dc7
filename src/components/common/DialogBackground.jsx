import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SetDialogCountContext = createContext(null);

/**
 * The content behind every Dialog, which screen readers skip while one is open.
 * Android has no modal view, and on iOS one hides only its siblings, of which a
 * Portal's content has none.
 */
export function DialogBackground({ children }) {
  const [dialogCount, setDialogCount] = useState(0);
  const isCovered = dialogCount > 0;
  return (
    <View
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      // A change of flattening would move the navigator to another native parent.
      collapsable={false}
      style={styles.background}
    >
      <SetDialogCountContext value={setDialogCount}>
        {children}
      </SetDialogCountContext>
    </View>
  );
}

/** Tells the enclosing DialogBackground whether the caller's dialog is open. */
export function useDialogRegistration(isOpen) {
  const setDialogCount = useContext(SetDialogCountContext);
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setDialogCount(count => count + 1);
    return () => setDialogCount(count => count - 1);
  }, [isOpen, setDialogCount]);
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
