import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ToneName } from '@/theme/palette';
import { corner } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

interface Props extends ViewProps {
  /** From 0 to 1, as is `mark`. */
  share: number;
  mark?: number;
  tone?: ToneName;
}

export function ProgressBar({ share, mark, tone = 'accent', ...rest }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View {...rest} style={[styles.track, { backgroundColor: palette.border }]}>
      <View
        style={[
          styles.track,
          { width: `${Math.min(share, 1) * 100}%`, backgroundColor: palette[tone].fill },
        ]}
      />
      {mark !== undefined && (
        <View style={[styles.mark, { left: `${mark * 100}%`, backgroundColor: palette.text }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: corner.full },
  mark: { position: 'absolute', top: -3, bottom: -3, width: 2, marginLeft: -1, borderRadius: 1 },
});
