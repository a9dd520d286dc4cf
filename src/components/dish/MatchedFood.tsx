import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { Pair } from '@/components/ui/Facts';
import { layout } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { dotted } from '@/components/ui/wording';
import type { DishMatch } from '@/domain/matching/types';
import { formatAmount } from '@/i18n/format';

export function MatchedFood({
  match: { food, closeness, portion },
}: {
  match: DishMatch;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('dish.matchedFood')}>
      <Card>
        <View style={[layout.wrap, layout.spread]}>
          <AppText variant="strong" selectable>
            {food.foodName}
          </AppText>
          <Tag
            text={t(`dish.closeness.${closeness}`)}
            tone={closeness === 'same' ? 'accent' : 'neutral'}
          />
        </View>
        <Divider />
        <Pair
          label={t('dish.rowKind')}
          value={dotted(t(`dish.origin.${food.origin}`), food.brand)}
        />
        <Pair
          label={t(`dish.portion.${portion}`)}
          value={formatAmount('servingG', food.servingG)}
        />
        {portion === 'assumed' && (
          <AppText variant="caption" ink="secondary">
            {t('dish.assumedNote')}
          </AppText>
        )}
      </Card>
    </Section>
  );
}
