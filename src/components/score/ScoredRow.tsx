import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { spoken } from '@/components/ui/wording';
import type { Scores } from '@/domain/scoring/score';
import { useConcerns } from '@/hooks/useConcerns';
import { useIsTextLarge } from '@/theme/textScale';
import { space } from '@/theme/tokens';

import { Caveats } from './Caveats';
import { ScoreBadge } from './ScoreBadge';
import { spokenScore, type Caveat } from './wording';

export type RowActions = Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>;

interface Props extends RowActions {
  overline?: string;
  name: string;
  englishName: string | null;
  isStarred?: boolean;
  lines: (string | null | undefined | false)[];
  scores: Scores | null;
  isWaiting: boolean;
  caveats: Caveat[];
  onPress?: () => void;
}

/** How a place or a dish looks in every list. */
export function ScoredRow(props: Props): ReactElement {
  const {
    overline,
    name,
    englishName,
    isStarred,
    lines,
    scores,
    isWaiting,
    caveats,
    onPress,
    ...actions
  } = props;
  const { t } = useTranslation();
  const concerns = useConcerns();
  const isStacked = useIsTextLarge();
  const label = spoken(
    overline,
    name,
    englishName,
    scores && spokenScore(t, scores, concerns),
    ...caveats.map(({ text }) => text),
    ...lines,
    isStarred && t('starred.title'),
  );

  const content = (
    <>
      <View style={isStacked ? styles.stacked : layout.row}>
        {(scores || !isStacked) && <ScoreBadge scores={scores} isWaiting={isWaiting} />}
        <View style={!isStacked && layout.fill}>
          {overline !== undefined && (
            <AppText variant="tag" ink="accent">
              {overline}
            </AppText>
          )}
          <View style={styles.name}>
            <AppText variant="strong">{name}</AppText>
            {isStarred && <Icon icon={Star} ink="accent" size={14} isFilled />}
          </View>
          {englishName !== null && <AppText variant="small">{englishName}</AppText>}
          {lines.filter(Boolean).map((line, index) => (
            <AppText key={index} variant="caption" ink="secondary">
              {line}
            </AppText>
          ))}
        </View>
        {onPress && !isStacked && <Icon icon={ChevronRight} ink="secondary" size={18} />}
      </View>
      <Caveats caveats={caveats} />
    </>
  );

  return onPress ? (
    <TouchableCard {...actions} label={label} onPress={onPress} style={styles.card}>
      {content}
    </TouchableCard>
  ) : (
    <Card accessible style={styles.card}>
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  stacked: { gap: space.sm },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
