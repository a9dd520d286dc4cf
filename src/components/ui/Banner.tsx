import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ToneName } from '@/theme/palette';
import { corner, shadow, space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { layout } from './layout';

interface Props {
  icon: LucideIcon;
  title: string;
  detail?: string;
  tone?: ToneName;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Banner({
  icon,
  title,
  detail,
  tone = 'neutral',
  action,
  children,
}: Props): ReactElement {
  useAnnouncement([title, detail].join(' '));
  const palette = usePalette();
  // The neutral tint has too little contrast with the map's land colour.
  const backgroundColor = tone === 'neutral' ? palette.card : palette[tone].tint;
  const borderColor = tone === 'neutral' ? palette.border : backgroundColor;
  return (
    <View role="status" style={[styles.banner, { backgroundColor, borderColor }]}>
      <View style={layout.wrap}>
        <View style={styles.message}>
          <Icon icon={icon} ink={tone} size={18} />
          <View style={layout.fill}>
            <AppText variant="label" ink={tone}>
              {title}
            </AppText>
            {detail !== undefined && (
              <AppText variant="caption" ink={tone}>
                {detail}
              </AppText>
            )}
          </View>
        </View>
        {action && <Button kind="plain" {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.small,
    borderWidth: 1,
    boxShadow: shadow.card,
  },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    flexGrow: 1,
    flexBasis: 165,
  },
});
