import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caveats } from '@/components/score/Caveats';
import { ScoreGauge } from '@/components/score/ScoreGauge';
import { dishCaveats } from '@/components/score/wording';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { isScored, type Dish } from '@/domain/rating/dish';
import { costliestNutrient } from '@/domain/scoring/costliest';
import { shownScore } from '@/domain/scoring/score';
import { useConcerns } from '@/hooks/useConcerns';

export function DishSummary({ dish }: { dish: Dish }): ReactElement {
  const { t } = useTranslation();
  const concerns = useConcerns();
  if (!isScored(dish)) {
    return (
      <Card>
        <EmptyState icon={Minus} title={t(`place.status.${dish.status}`)} />
      </Card>
    );
  }
  const [concern = 'general'] = shownScore(dish.scores, concerns).lowest;
  const cost = costliestNutrient(dish.match.food, concern);
  return (
    <Card>
      <ScoreGauge scores={dish.scores} />
      <Caveats caveats={dishCaveats(t, dish.match, concerns)} isCentred />
      <AppText variant="small" isCentred>
        {cost
          ? t('dish.costliest', {
              nutrient: t(`score.nutrient.${cost.nutrient}`).toLowerCase(),
              count: cost.points,
              concern: t(`score.concern.${concern}`),
            })
          : t('dish.costsNothing')}
      </AppText>
    </Card>
  );
}
