import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORY_ICONS } from '@/components/map/FilterChips';
import { AccessibilitySection } from '@/components/place/AccessibilitySection';
import { GettingThere } from '@/components/place/GettingThere';
import { PlaceRow } from '@/components/place/PlaceRow';
import { VisitFacts, type Facts } from '@/components/place/VisitFacts';
import { MoreMenusButton } from '@/components/status/MoreMenusButton';
import { ScoreBanners } from '@/components/status/ScoreBanners';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { layout } from '@/components/ui/layout';
import { List } from '@/components/ui/List';
import { NameHeading } from '@/components/ui/NameHeading';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { distanceM } from '@/domain/geo/distance';
import type { Destination, DestinationKind } from '@/domain/travel/types';
import { WALKING_DISTANCE_M } from '@/domain/travel/walking';
import { combineLoads } from '@/hooks/loadState';
import { useEnglishNames } from '@/hooks/useEnglishNames';
import { useResource, type Loaded } from '@/hooks/useResource';
import { useWalkableMeals } from '@/hooks/useWalkableMeals';
import { formatDistance } from '@/i18n/format';

import { Description } from './Description';
import { DestinationPhoto } from './DestinationPhoto';
import { WalkingMap } from './WalkingMap';

interface Props {
  destination: Destination;
  kind: DestinationKind;
  facts: Loaded<Facts>;
  /** Shown under the name. */
  children?: ReactNode;
}

/** A sight, cultural facility or festival, followed by the meals within a walk of it. */
export function DestinationPage({ destination, kind, facts, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, name, photo, addressText } = destination;
  const description = useResource((resources) => resources.description(id));
  const { area, categories, toggle, ranked, waitingCount, unscoredCount } =
    useWalkableMeals(destination);
  const isUnsettled = area.load.failure !== null || waitingCount > 0;

  const header = (
    <>
      <ScoreBanners load={combineLoads(area.load, description.load, facts.load)} hasContent />
      <DestinationPhoto photo={photo} kind={kind} />
      <AppText variant="caption" ink="secondary">
        {t('travel.credit')}
      </AppText>
      <NameHeading name={name} englishName={useEnglishNames().ofPlace(name)} />
      {children}
      <GettingThere spot={destination} phone={facts.value?.phone} />
      <VisitFacts facts={{ addressText, ...facts.value }} />
      <Description description={description} />
      <AccessibilitySection contentId={id} />
      <Section
        title={t('travel.meals')}
        note={t('travel.straightLine', { distance: formatDistance(WALKING_DISTANCE_M) })}
      >
        <WalkingMap destination={destination} places={ranked} />
        <View style={layout.wrap}>
          {(['bakery', 'cafe'] as const).map((category) => (
            <Chip
              key={category}
              icon={CATEGORY_ICONS[category]}
              label={t(`travel.add.${category}`)}
              isOn={categories.includes(category)}
              onPress={() => toggle(category)}
            />
          ))}
        </View>
        <MoreMenusButton area={area} />
      </Section>
    </>
  );

  return (
    <Screen title={t(`travel.kind.${kind}`)}>
      <List
        header={header}
        rows={ranked}
        keyOf={({ place }) => place.id}
        renderRow={(rated) => (
          <PlaceRow rated={rated} distance={formatDistance(distanceM(destination, rated.place))} />
        )}
        empty={
          area.load.isLoading ? (
            <LoadingState title={t('map.loading')} />
          ) : (
            <EmptyState
              icon={Utensils}
              title={t(isUnsettled ? 'travel.mealsNotLoaded' : 'travel.noRestaurants')}
            />
          )
        }
        footer={
          unscoredCount > 0 && (
            <AppText variant="caption" ink="secondary" isCentred>
              {t('travel.unscoredNearby', { count: unscoredCount })}
            </AppText>
          )
        }
      />
    </Screen>
  );
}
