import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttractionList, FestivalList } from '@/components/travel/RegionLists';
import { layout } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Segmented } from '@/components/ui/Segmented';
import { ATTRACTION_TYPES, type DestinationKind } from '@/domain/travel/types';
import { useSearch } from '@/hooks/useSearch';
import type { ScreenProps } from '@/navigation/routes';

const TABS: DestinationKind[] = [...ATTRACTION_TYPES, 'festival'];

export function RegionScreen({ route }: ScreenProps<'Region'>): ReactElement {
  const { t } = useTranslation();
  const { region } = route.params;
  const [tab, setTab] = useState<DestinationKind>('sight');
  const { query, setQuery, search } = useSearch();
  return (
    <Screen title={t(`travel.region.${region}`)}>
      <View style={[layout.listRow, layout.stack]}>
        <Segmented
          options={TABS}
          selected={tab}
          labelOf={(each) => t(`travel.tab.${each}`)}
          onSelect={setTab}
        />
        <SearchField label={t('travel.filter')} query={query} onChange={setQuery} />
      </View>
      {tab === 'festival' ? (
        <FestivalList region={region} search={search} />
      ) : (
        <AttractionList key={tab} region={region} type={tab} search={search} />
      )}
    </Screen>
  );
}
