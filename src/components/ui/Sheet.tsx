import BottomSheet, {
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, shadow, space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

const GRIP_HEIGHT = 4;
export const SHEET_HANDLE_HEIGHT = GRIP_HEIGHT + space.sm;
const SLIDE = { duration: 250 };

// The library's own handle and background are announced, in English, as sliders.
function Handle(): ReactElement {
  return <View style={[styles.grip, { backgroundColor: usePalette().neutral.fill }]} />;
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const { ground, border } = usePalette();
  return (
    <View style={[style, styles.background, { backgroundColor: ground, borderColor: border }]} />
  );
}

export function Sheet(props: BottomSheetProps & { ref?: Ref<BottomSheet> }): ReactElement {
  return (
    <BottomSheet
      // As one accessible element, the wrapper would hide its contents from screen readers.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      handleComponent={Handle}
      backgroundComponent={Background}
      animationConfigs={SLIDE}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  grip: {
    alignSelf: 'center',
    width: 36,
    height: GRIP_HEIGHT,
    marginTop: space.sm,
    borderRadius: corner.full,
  },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: corner.large,
    borderTopRightRadius: corner.large,
    borderTopWidth: 1,
    boxShadow: shadow.floating,
  },
});
