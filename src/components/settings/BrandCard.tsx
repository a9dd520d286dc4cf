import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layout } from '@/components/ui/layout';
import { useIsTextLarge } from '@/theme/textScale';
import { corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

const MARK = require('../../../assets/brand/mark.png');

export function BrandCard({ isHero }: { isHero?: boolean }): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsTextLarge() || isHero;
  return (
    <LinearGradient
      colors={usePalette().gradient}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.card, isStacked && styles.stacked]}
    >
      <Image source={MARK} accessibilityLabel="" style={styles.mark} />
      <View style={!isStacked && layout.fill}>
        <AppText
          role={isHero ? 'heading' : undefined}
          variant={isHero ? 'title' : 'subtitle'}
          ink="onAccent"
          isCentred={isStacked}
        >
          {t('common.appName')}
        </AppText>
        <AppText variant={isHero ? 'body' : 'small'} ink="onAccent" isCentred={isStacked}>
          {t('common.tagline')}
        </AppText>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.gutter,
    borderRadius: corner.large,
  },
  stacked: { flexDirection: 'column', paddingVertical: space.xxl },
  mark: { width: 72, height: 72 },
});
