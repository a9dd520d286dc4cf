import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkPalette, lightPalette } from './palette';
import { TextScaleProvider } from './textScale';
import { PaletteContext } from './usePalette';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  // The window shows through while screens slide.
  useEffect(() => void setBackgroundColorAsync(palette.ground), [palette]);
  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      <TextScaleProvider>{children}</TextScaleProvider>
    </PaletteContext>
  );
}
