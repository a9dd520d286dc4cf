import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/theme/palette';
import { corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  text: string;
  tone?: ToneName;
  icon?: LucideIcon;
}

export const Tag = memo(function Tag({ text, tone = 'neutral', icon }: Props): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: usePalette()[tone].tint }]}>
      {icon && <Icon icon={icon} ink={tone} size={14} />}
      <AppText variant="tag" ink={tone}>
        {text}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: corner.small,
  },
});
