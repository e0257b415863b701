import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { THEME_COLORS } from '@/constants/colors';
import { useServices } from '@/context/ServicesContext';
import { ThemeContext } from '@/context/ThemeContext';
import { usePreference } from '@/hooks/use-preference';

type Props = { children: ReactNode };

export function AppThemeProvider({ children }: Props): ReactNode {
  const { display } = useServices();
  const preferredScheme = usePreference('app').colorScheme;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preferredScheme === 'system' ? systemScheme : preferredScheme;

  useEffect(() => {
    display.applyTheme(preferredScheme, THEME_COLORS[scheme].background).catch(console.error);
  }, [display, preferredScheme, scheme]);

  return (
    <ThemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
