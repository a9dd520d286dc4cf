import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { corner, shadow, space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Touchable, type TouchableProps } from './Touchable';

/** The colours of anything that lies on the ground: cards, fields, chips and sheets. */
export function useSurface(): ViewStyle {
  const { card, border } = usePalette();
  return { backgroundColor: card, borderColor: border };
}

function useCardStyle(style: StyleProp<ViewStyle>): StyleProp<ViewStyle> {
  return [styles.card, useSurface(), style];
}

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={useCardStyle(style)} />;
}

export function TouchableCard({ style, ...rest }: TouchableProps): ReactElement {
  return <Touchable {...rest} style={useCardStyle(style)} />;
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: usePalette().border }]} />;
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    gap: space.md,
    borderRadius: corner.card,
    borderWidth: 1,
    boxShadow: shadow.card,
  },
  divider: { height: 1, alignSelf: 'stretch' },
});
