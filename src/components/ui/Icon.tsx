import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/theme/palette';
import { corner } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { inkColour, type Ink } from './AppText';

interface IconProps {
  icon: LucideIcon;
  ink?: Ink;
  size?: number;
  isFilled?: boolean;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  ink = 'text',
  size = 20,
  isFilled,
}: IconProps): ReactElement {
  const colour = inkColour(usePalette(), ink);
  return (
    <View aria-hidden>
      <Glyph color={colour} fill={isFilled ? colour : 'none'} size={size} />
    </View>
  );
});

interface DiscProps {
  icon: LucideIcon;
  tone?: ToneName;
  size?: number;
}

export function IconDisc({ icon, tone = 'accent', size = 40 }: DiscProps): ReactElement {
  return (
    <View
      style={[styles.disc, { width: size, height: size, backgroundColor: usePalette()[tone].tint }]}
    >
      <Icon icon={icon} ink={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: corner.full, alignItems: 'center', justifyContent: 'center' },
});
