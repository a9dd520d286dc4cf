import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { IconDisc } from './Icon';

interface Props {
  icon: LucideIcon;
  title: string;
  detail?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, children }: Props): ReactElement {
  return (
    <View style={styles.centre}>
      <IconDisc icon={icon} size={64} />
      <AppText variant="strong" isCentred>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="small" ink="secondary" isCentred>
          {detail}
        </AppText>
      )}
      {children}
    </View>
  );
}

export function LoadingState({ title }: { title: string }): ReactElement {
  return (
    <View style={styles.centre}>
      <ActivityIndicator aria-hidden size="large" color={usePalette().accent.fill} />
      <AppText variant="small" ink="secondary" isCentred>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xl,
    paddingHorizontal: space.gutter,
  },
});
