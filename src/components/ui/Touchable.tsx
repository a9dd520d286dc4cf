import * as Haptics from 'expo-haptics';
import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { MIN_TARGET } from '@/theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { damping: 18, stiffness: 420, mass: 0.6 };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** On Android, `impactAsync` runs the vibration motor and ignores the touch feedback setting. */
function playTapFeedback(): Promise<void> {
  return Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
    : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

/** Every control is built on this, so none can lack a role, a label or room for a thumb. */
export function Touchable({
  label,
  onPress,
  style,
  role = 'button',
  ...rest
}: TouchableProps): ReactElement {
  const pressure = useSharedValue(0);
  const shrink = useReducedMotion() ? 0 : 0.03;
  const pressed = useAnimatedStyle(() => ({
    opacity: 1 - 0.2 * pressure.get(),
    transform: [{ scale: 1 - shrink * pressure.get() }],
  }));
  return (
    <AnimatedPressable
      {...rest}
      // iOS has no trait for a tab, so VoiceOver would read it as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      aria-label={label}
      style={[styles.target, style, pressed]}
      onPressIn={() => pressure.set(withSpring(1, SPRING))}
      onPressOut={() => pressure.set(withSpring(0, SPRING))}
      onPress={() => {
        // A phone without a vibrator rejects this.
        playTapFeedback().catch(() => {});
        onPress();
      }}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET, justifyContent: 'center' },
});
