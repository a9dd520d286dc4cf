import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSurface } from '@/components/ui/Card';
import { corner } from '@/theme/tokens';

import { AppMap } from './AppMap';
import type { MapViewProps } from './types';

/** A still map set into a scrolling page. */
export function MapFrame({
  aspectRatio,
  ...map
}: MapViewProps & { aspectRatio: number }): ReactElement {
  return (
    <View style={[styles.frame, useSurface(), { aspectRatio }]}>
      <AppMap {...map} isStill />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', borderRadius: corner.card, borderWidth: 1, overflow: 'hidden' },
});
