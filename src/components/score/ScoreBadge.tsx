import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { shownScore, type Scores } from '@/domain/scoring/score';
import { useConcerns } from '@/hooks/useConcerns';
import { useIsTextLarge } from '@/theme/textScale';
import { corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

export function ScoreBadge({
  scores,
  isWaiting,
}: {
  scores: Scores | null;
  isWaiting: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const concerns = useConcerns();
  const shown = scores && shownScore(scores, concerns);
  const backgroundColor = usePalette()[shown?.band ?? 'neutral'].tint;
  return (
    <View style={[styles.badge, useIsTextLarge() && styles.inLine, { backgroundColor }]}>
      {shown ? (
        <>
          <AppText variant="figure" ink={shown.band}>
            {shown.score}
          </AppText>
          <AppText variant="tag" ink={shown.band}>
            {t(`score.band.${shown.band}`)}
          </AppText>
        </>
      ) : (
        <Icon icon={isWaiting ? CircleDashed : Minus} ink="neutral" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 66,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: corner.small,
  },
  inLine: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
});
