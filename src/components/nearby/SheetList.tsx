import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { List, type Heading, type ListProps } from '@/components/ui/List';
import type { DishGroup } from '@/domain/nearby/bestDishes';
import type { PlaceGroup } from '@/domain/nearby/placeLists';

/** A list whose scrolling and the sheet's dragging hand over to each other. */
export function SheetList<T extends object>(props: ListProps<T>): ReactElement {
  return <List {...props} renderScrollComponent={useBottomSheetScrollableCreator()} />;
}

export function groupHeading(t: TFunction, group: PlaceGroup | DishGroup): Heading {
  return {
    heading: t(`map.group.${group}`),
    note: group === 'hinted' ? t('map.hintedNote') : undefined,
  };
}
