import { StyleSheet } from 'react-native';

import { space } from '@/theme/tokens';

/** Arrangements that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  /** Under large text, what no longer fits moves to the next line. */
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  spread: { justifyContent: 'space-between' },
  grow: { flexGrow: 1 },
  stack: { gap: space.md },
  gutter: { paddingHorizontal: space.gutter },
  listRow: { paddingHorizontal: space.gutter, paddingBottom: space.md },
});
