import { createContext, useContext } from 'react';
import { useTheme } from 'react-native-paper';

export const IsOnHeroContext = createContext(false);

/** Returns the color tokens. Inside a Hero they are the variants for navy. */
export function useAppTheme() {
  const { colors, heroColors, dark } = useTheme();
  const isOnHero = useContext(IsOnHeroContext);
  return { colors: isOnHero ? heroColors : colors, isDark: dark };
}
