import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, Text, View, type LayoutChangeEvent } from 'react-native';

import { textStyles } from './tokens';

/** From here, rows give up decoration and side-by-side parts to leave room for words. */
const LARGE_TEXT = 1.4;

const TextScaleContext = createContext(1);

/** Measures a line of text, since Android scales each size differently and reports one figure. */
export function TextScaleProvider({ children }: { children: ReactNode }): ReactElement {
  const [scale, setScale] = useState(() => PixelRatio.getFontScale());
  const measure = ({ nativeEvent }: LayoutChangeEvent): void =>
    setScale(Math.round((10 * nativeEvent.layout.height) / textStyles.body.lineHeight) / 10);
  return (
    <TextScaleContext value={scale}>
      <View aria-hidden onLayout={measure} style={styles.unseen}>
        <Text style={styles.line}>{'\u00a0'}</Text>
      </View>
      {children}
    </TextScaleContext>
  );
}

export function useTextScale(): number {
  return useContext(TextScaleContext);
}

export function useIsTextLarge(): boolean {
  return useTextScale() >= LARGE_TEXT;
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
  line: textStyles.body,
});
