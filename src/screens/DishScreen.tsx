import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Store from 'lucide-react-native/icons/store';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DishBreakdown } from '@/components/dish/DishBreakdown';
import { MethodLink } from '@/components/score/MethodLink';
import { ScoreBanners } from '@/components/status/ScoreBanners';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { layout } from '@/components/ui/layout';
import { NameHeading } from '@/components/ui/NameHeading';
import { Page, Screen } from '@/components/ui/Screen';
import { fullName } from '@/domain/places/fullName';
import { NOTHING_TO_LOAD } from '@/hooks/loadState';
import { useEnglishNames } from '@/hooks/useEnglishNames';
import { useRater } from '@/hooks/useFoodTable';
import type { ScreenProps } from '@/navigation/routes';

export function DishScreen({ route, navigation }: ScreenProps<'Dish'>): ReactElement {
  const { t } = useTranslation();
  const english = useEnglishNames();
  const { place, dishName } = route.params;
  const rated = useRater()(place);
  const dish = (rated.menu?.dishes ?? [rated.hint]).find((each) => each?.name === dishName);
  return (
    <Screen title={t('dish.title')}>
      <Page>
        <ScoreBanners load={NOTHING_TO_LOAD} hasContent />
        <NameHeading name={dishName} englishName={dish ? english.ofDish(dish) : null} />
        <View style={layout.wrap}>
          <Button
            icon={Store}
            label={fullName(place)}
            onPress={() => navigation.navigate('Place', { place }, { pop: true })}
          />
        </View>
        {rated.hint && <Banner icon={Lightbulb} title={t('dish.hinted')} />}
        {dish ? (
          <DishBreakdown listed={dish} rated={rated} />
        ) : (
          <EmptyState icon={Utensils} title={t('dish.gone')} />
        )}
        <MethodLink />
      </Page>
    </Screen>
  );
}
