import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { MAX_SCORE } from '@/domain/scoring/constants';
import { shownScore, type Scores } from '@/domain/scoring/score';
import { useConcerns } from '@/hooks/useConcerns';
import { useTextScale } from '@/theme/textScale';
import { space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { BAND_ICONS } from './bandIcons';
import { concernLabel, spokenScore } from './wording';

const SIZE = 148;
const MAX_GROWTH = 1.55;

// Three quarters of a circle in a box 100 wide, open at the bottom.
const RADIUS = 44;
const END = RADIUS * Math.SQRT1_2;
const ARC = `M ${50 - END} ${50 + END} A ${RADIUS} ${RADIUS} 0 1 1 ${50 + END} ${50 + END}`;
const ARC_LENGTH = 1.5 * Math.PI * RADIUS;
const STROKE = { d: ARC, fill: 'none', strokeWidth: 10, strokeLinecap: 'round' } as const;

export function ScoreGauge({ scores }: { scores: Scores }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const concerns = useConcerns();
  const size = SIZE * Math.min(Math.max(useTextScale(), 1), MAX_GROWTH);
  const { score, band } = shownScore(scores, concerns);
  return (
    <View style={styles.column}>
      <View accessible role="img" aria-label={spokenScore(t, scores, concerns)} style={styles.dial}>
        <Svg width={size} height={size * 0.88} viewBox="0 0 100 88">
          <Path {...STROKE} stroke={palette[band].tint} />
          <Path
            {...STROKE}
            stroke={palette[band].fill}
            strokeDasharray={[(ARC_LENGTH * score) / MAX_SCORE, 2 * ARC_LENGTH]}
          />
        </Svg>
        <View style={[styles.figure, { height: size }]}>
          <AppText variant="score">{score}</AppText>
        </View>
        <Tag text={t(`score.band.${band}`)} tone={band} icon={BAND_ICONS[band]} />
      </View>
      <AppText variant="label" ink="secondary" isCentred>
        {concernLabel(t, scores, concerns)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: space.xs },
  dial: { alignItems: 'center' },
  figure: { position: 'absolute', top: 0, justifyContent: 'center' },
});
