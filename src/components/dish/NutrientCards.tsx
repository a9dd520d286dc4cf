import type { LucideIcon } from 'lucide-react-native';
import Beef from 'lucide-react-native/icons/beef';
import Candy from 'lucide-react-native/icons/candy';
import Egg from 'lucide-react-native/icons/egg';
import Flame from 'lucide-react-native/icons/flame';
import Soup from 'lucide-react-native/icons/soup';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Pair } from '@/components/ui/Facts';
import { IconDisc } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { NUTRIENTS, type FoodNutrition, type Nutrient } from '@/domain/food';
import { NO_MARKS_RATIO } from '@/domain/scoring/constants';
import { bandOf, mealRatio, mealReference, subScore, weightOf } from '@/domain/scoring/score';
import { useConcerns } from '@/hooks/useConcerns';
import { formatAmount, formatNumber } from '@/i18n/format';

type Measure = Nutrient | 'carbsG';

const ICONS: Record<Measure, LucideIcon> = {
  sodiumMg: Soup,
  sugarsG: Candy,
  satFatG: Beef,
  cholesterolMg: Egg,
  energyKcal: Flame,
  carbsG: Wheat,
};

interface AmountProps {
  name: string;
  measure: Measure;
  value: number | null;
  note?: string;
  children?: ReactNode;
}

function AmountCard({ name, measure, value, note, children }: AmountProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={name}>
      <View style={layout.wrap}>
        <IconDisc icon={ICONS[measure]} />
        <AppText variant="strong" style={layout.grow}>
          {name}
        </AppText>
        {value === null ? (
          <AppText ink="secondary">{t('dish.unknown')}</AppText>
        ) : (
          <AppText variant="subtitle">{formatAmount(measure, value)}</AppText>
        )}
      </View>
      {children}
      {note !== undefined && (
        <AppText variant="small" ink="secondary">
          {note}
        </AppText>
      )}
    </Card>
  );
}

function NutrientCard({
  nutrient,
  value,
}: {
  nutrient: Nutrient;
  value: number | null;
}): ReactElement {
  const { t } = useTranslation();
  const concerns = useConcerns();
  const card = { name: t(`score.nutrient.${nutrient}`), measure: nutrient, value };
  if (value === null) return <AmountCard {...card} note={t('dish.leftOut')} />;

  const ratio = mealRatio(nutrient, value);
  const reference = formatAmount(nutrient, mealReference(nutrient));
  return (
    <AmountCard {...card}>
      <ProgressBar
        aria-hidden
        share={ratio / NO_MARKS_RATIO}
        mark={1 / NO_MARKS_RATIO}
        tone={bandOf(subScore(ratio))}
      />
      <View>
        <Pair label={t('dish.ratio', { reference })} value={formatNumber(ratio, 2)} />
        <Pair label={t('dish.subScore')} value={formatNumber(subScore(ratio), 1)} />
        {concerns.map((concern) => (
          <Pair
            key={concern}
            label={t('dish.weight', { concern: t(`score.concern.${concern}`) })}
            value={formatNumber(weightOf(nutrient, concern))}
          />
        ))}
      </View>
    </AmountCard>
  );
}

export function NutrientCards({ food }: { food: FoodNutrition }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('dish.nutrients')} note={t('dish.nutrientsNote')}>
      {NUTRIENTS.map((nutrient) => (
        <NutrientCard key={nutrient} nutrient={nutrient} value={food[nutrient]} />
      ))}
      {useConcerns().includes('diabetes') && (
        <AmountCard
          name={t('dish.carbs')}
          measure="carbsG"
          value={food.carbsG}
          note={t('dish.carbsNote')}
        />
      )}
    </Section>
  );
}
