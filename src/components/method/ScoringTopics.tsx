import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BAND_ICONS } from '@/components/score/bandIcons';
import { AppText } from '@/components/ui/AppText';
import { Pair } from '@/components/ui/Facts';
import { layout } from '@/components/ui/layout';
import { Tag } from '@/components/ui/Tag';
import { NUTRIENTS } from '@/domain/food';
import {
  BANDS,
  CONCERN_WEIGHT,
  CONCERNS,
  DAILY_REFERENCE,
  FLAG_RATIO,
  FULL_MARKS_RATIO,
  MAX_SCORE,
  MEALS_PER_DAY,
  MIN_KNOWN_NUTRIENTS,
  MODERATE_FROM,
  NO_MARKS_RATIO,
  SAFE_FROM,
  WEIGHTED_NUTRIENT,
  type Band,
} from '@/domain/scoring/constants';
import { mealReference } from '@/domain/scoring/score';
import { formatAmount } from '@/i18n/format';

import { Prose, Topic } from './Topic';

const BAND_RANGES: Record<Band, string> = {
  safe: `${SAFE_FROM}–${MAX_SCORE}`,
  moderate: `${MODERATE_FROM}–${SAFE_FROM - 1}`,
  caution: `0–${MODERATE_FROM - 1}`,
};

export function ScoringTopics(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Topic title={t('method.referenceTitle')}>
        <Prose text={t('method.reference', { meals: MEALS_PER_DAY })} />
        {NUTRIENTS.map((nutrient) => (
          <Pair
            key={nutrient}
            label={t(`score.nutrient.${nutrient}`)}
            value={t('method.referenceValues', {
              meal: formatAmount(nutrient, mealReference(nutrient)),
              day: formatAmount(nutrient, DAILY_REFERENCE[nutrient]),
            })}
          />
        ))}
      </Topic>
      <Topic title={t('method.formulaTitle')}>
        <Prose text={t('method.ratio')} />
        <Pair label={`r ≤ ${FULL_MARKS_RATIO}`} value={`${MAX_SCORE}`} />
        <Pair label={t('method.between')} value={`${MAX_SCORE} × (${NO_MARKS_RATIO} − r)`} />
        <Pair label={`r ≥ ${NO_MARKS_RATIO}`} value="0" />
        <Prose text={t('method.average', { least: MIN_KNOWN_NUTRIENTS })} />
        <Prose text={t('method.median')} />
      </Topic>
      <Topic title={t('method.weightsTitle')}>
        {CONCERNS.map((concern) => {
          const nutrient = WEIGHTED_NUTRIENT[concern];
          const weights = nutrient
            ? t('method.oneWeighsMore', {
                nutrient: t(`score.nutrient.${nutrient}`),
                weight: CONCERN_WEIGHT,
              })
            : t('method.allWeighOne');
          return <Pair key={concern} label={t(`score.concern.${concern}`)} value={weights} />;
        })}
        <Prose text={t('method.lowest')} />
      </Topic>
      <Topic title={t('method.bandsTitle')}>
        {BANDS.map((band) => (
          <View key={band} accessible style={[layout.wrap, layout.spread]}>
            <Tag tone={band} icon={BAND_ICONS[band]} text={t(`score.band.${band}`)} />
            <AppText variant="label">{BAND_RANGES[band]}</AppText>
          </View>
        ))}
      </Topic>
      <Topic title={t('method.flagsTitle')}>
        <Prose text={t('method.flags', FLAG_RATIO)} />
        <Prose text={t('method.snacks', FLAG_RATIO)} />
      </Topic>
    </>
  );
}
