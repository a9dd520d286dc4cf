import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Palette, ToneName } from '@/theme/palette';
import { textStyles, type TextVariant } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

export type Ink = 'text' | 'secondary' | 'onAccent' | ToneName;

export function inkColour(palette: Palette, ink: Ink): string {
  const colour = palette[ink];
  return typeof colour === 'string' ? colour : colour.ink;
}

interface Props extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
  isCentred?: boolean;
}

export function AppText({
  variant = 'body',
  ink = 'text',
  isCentred,
  style,
  ...rest
}: Props): ReactElement {
  const color = inkColour(usePalette(), ink);
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      {...rest}
      style={[styles.wraps, styles[variant], isCentred && styles.centred, { color }, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...textStyles,
  wraps: { flexShrink: 1, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
