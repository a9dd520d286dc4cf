import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { corner, shadow, space, TAB_BAR } from '@/theme/tokens';

import { Banner } from './Banner';

interface Action {
  label: string;
  onPress: () => void;
}

const NOTICE_MS = 4000;
/** Time to reach the button with a screen reader or a keyboard. */
const ACTION_MS = 10_000;

export function showToast(message: string, action?: Action): void {
  const onPress = (): void => {
    Toast.hide();
    action?.onPress();
  };
  Toast.show({
    type: 'notice',
    text1: message,
    visibilityTime: action ? ACTION_MS : NOTICE_MS,
    props: { action: action && { ...action, onPress } },
  });
}

const config: ToastConfig = {
  // A hidden toast stays mounted off screen, where a screen reader would still find it.
  notice: ({ text1 = '', props, isVisible }: ToastConfigParams<{ action?: Action }>) =>
    isVisible && (
      <View style={styles.toast}>
        <Banner icon={Info} tone="accent" title={text1} action={props.action} />
      </View>
    ),
};

export function Toasts(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const offset = bottom + TAB_BAR.margin + TAB_BAR.height + space.xl;
  return (
    <Toast
      config={config}
      type="notice"
      position="bottom"
      bottomOffset={offset}
      swipeable={false}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: space.gutter,
    borderRadius: corner.small,
    boxShadow: shadow.floating,
  },
});
