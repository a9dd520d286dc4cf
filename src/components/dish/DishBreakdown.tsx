import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { betterChoices } from '@/domain/rating/choices';
import { isScored, rateDish, type Dish } from '@/domain/rating/dish';
import type { RatedPlace } from '@/domain/rating/ratePlace';
import { useConcerns } from '@/hooks/useConcerns';

import { ConcernScores } from './ConcernScores';
import { DishRow } from './DishRow';
import { DishSummary } from './DishSummary';
import { MatchedFood } from './MatchedFood';
import { NutrientCards } from './NutrientCards';

/** Only the temperature is translated. Sizes and crusts are the chain's own names. */
function translateVariantLabel(t: TFunction, label: string): string {
  return label
    .replace('Hot', t('dish.temperature.hot'))
    .replace('Iced', t('dish.temperature.iced'));
}

/** Every figure behind a dish's score, for whichever of its sizes is chosen. */
export function DishBreakdown({
  listed,
  rated: { place, menu },
}: {
  listed: Dish;
  rated: RatedPlace;
}): ReactElement {
  const { t } = useTranslation();
  const concerns = useConcerns();
  const [chosenLabel, setChosenLabel] = useState<string | null>(null);
  const variant = listed.variants.find(({ label, match }) =>
    chosenLabel === null ? match === listed.match : label === chosenLabel,
  );
  const dish = variant ? rateDish(listed.name, variant.match) : listed;
  const better = menu && isScored(dish) ? betterChoices(dish, menu, concerns) : [];
  return (
    <>
      {listed.variants.length > 1 && (
        <ChoiceChips
          label={t('dish.variants')}
          options={listed.variants.map(({ label }) => label)}
          selected={variant?.label}
          labelOf={(label) => translateVariantLabel(t, label)}
          onSelect={setChosenLabel}
        />
      )}
      <DishSummary dish={dish} />
      {dish.match && <MatchedFood match={dish.match} />}
      {dish.scores && <ConcernScores scores={dish.scores} />}
      {dish.match && <NutrientCards food={dish.match.food} />}
      {better.length > 0 && (
        <Section title={t('dish.better')}>
          {better.map((other) => (
            <DishRow key={other.name} dish={other} place={place} />
          ))}
        </Section>
      )}
    </>
  );
}
