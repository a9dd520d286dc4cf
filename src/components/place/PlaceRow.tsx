import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoredRow, type RowActions } from '@/components/score/ScoredRow';
import { concernLabel, dishCaveats, menuCaveats, type Caveat } from '@/components/score/wording';
import { dotted } from '@/components/ui/wording';
import { fullName } from '@/domain/places/fullName';
import { isWaiting, type RatedPlace } from '@/domain/rating/ratePlace';
import { useConcerns } from '@/hooks/useConcerns';
import { useEnglishNames } from '@/hooks/useEnglishNames';
import { useIsStarred } from '@/hooks/useStars';
import { useAppNavigation } from '@/navigation/routes';

import { basisLines, verdict } from './wording';

interface Props extends RowActions {
  rated: RatedPlace;
  distance?: string;
  isDelisted?: boolean;
  /** Lets a swipeable row decline the press that ends a swipe. */
  mayOpen?: () => boolean;
}

export const PlaceRow = memo(function PlaceRow({
  rated,
  distance,
  isDelisted,
  mayOpen,
  ...actions
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const concerns = useConcerns();
  const { place, scores, menu, hint } = rated;
  const caveats = hint ? dishCaveats(t, hint.match, concerns) : menuCaveats(t, menu, concerns);
  const delisting: Caveat[] = isDelisted ? [{ kind: 'unknown', text: t('place.delisted') }] : [];
  const standing = scores
    ? concerns.length > 1 && concernLabel(t, scores, concerns)
    : verdict(t, rated, concerns);
  return (
    <ScoredRow
      {...actions}
      name={fullName(place)}
      englishName={useEnglishNames().ofPlace(place.name)}
      isStarred={useIsStarred()(place)}
      scores={scores}
      isWaiting={isWaiting(rated)}
      lines={[
        dotted(t(`place.category.${place.category}`), distance),
        standing,
        ...basisLines(t, rated, concerns),
      ]}
      caveats={[...delisting, ...caveats]}
      onPress={() => mayOpen?.() !== false && navigation.navigate('Place', { place })}
    />
  );
});
