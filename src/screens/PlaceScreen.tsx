import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DishRow } from '@/components/dish/DishRow';
import { AccessibilitySection } from '@/components/place/AccessibilitySection';
import { FeaturedDish } from '@/components/place/FeaturedDish';
import { GettingThere } from '@/components/place/GettingThere';
import { PlaceSummary } from '@/components/place/PlaceSummary';
import { VisitFacts } from '@/components/place/VisitFacts';
import { MethodLink } from '@/components/score/MethodLink';
import { ScoreBanners } from '@/components/status/ScoreBanners';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { NameHeading } from '@/components/ui/NameHeading';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { fullName } from '@/domain/places/fullName';
import { contentIdOf } from '@/domain/places/sourceIds';
import { useEnglishNames } from '@/hooks/useEnglishNames';
import { useMenuList } from '@/hooks/useMenuList';
import { usePlace } from '@/hooks/usePlace';
import { usePlaceStar } from '@/hooks/useStars';
import type { ScreenProps } from '@/navigation/routes';

export function PlaceScreen({ route }: ScreenProps<'Place'>): ReactElement {
  const { t } = useTranslation();
  const { rated, load } = usePlace(route.params.place);
  const { place, menu } = rated;
  const { star, toggle } = usePlaceStar(place);
  const list = useMenuList(menu);

  const header = (
    <>
      <ScoreBanners load={load} hasContent />
      {star?.isDelisted && (
        <Banner
          tone="moderate"
          icon={CircleQuestionMark}
          title={t('place.delisted')}
          detail={t('place.delistedDetail')}
        />
      )}
      <NameHeading
        name={fullName(place)}
        englishName={useEnglishNames().ofPlace(place.name)}
        note={place.addressText}
      />
      <PlaceSummary rated={rated} />
      <GettingThere spot={place} phone={place.details?.phone} />
      {menu?.dishes.length !== 1 && <FeaturedDish rated={rated} />}
      {menu && (
        <Section title={t('place.menu')}>
          {list.isLong && (
            <SearchField
              label={t('place.filterMenu')}
              query={list.query}
              onChange={list.setQuery}
            />
          )}
        </Section>
      )}
    </>
  );
  const footer = (
    <>
      {menu && list.isFolded && (
        <Button label={t('place.wholeMenu', { total: menu.dishes.length })} onPress={list.unfold} />
      )}
      <VisitFacts facts={place.details ?? {}} />
      <AccessibilitySection contentId={contentIdOf(place)} />
      <MethodLink />
    </>
  );

  return (
    <Screen
      title={t(`place.category.${place.category}`)}
      actions={
        <IconButton
          icon={Star}
          isOn={star !== null}
          label={t(star ? 'place.unstar' : 'place.star')}
          onPress={toggle}
        />
      }
    >
      <List
        header={header}
        rows={list.dishes}
        keyOf={({ name }) => name}
        renderRow={(dish) => <DishRow dish={dish} place={place} />}
        empty={menu && <EmptyState icon={SearchX} title={t('common.noMatches')} />}
        footer={footer}
      />
    </Screen>
  );
}
