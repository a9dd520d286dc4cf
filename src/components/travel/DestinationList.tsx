import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadBanner } from '@/components/status/LoadBanner';
import { AppText } from '@/components/ui/AppText';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { dotted } from '@/components/ui/wording';
import type { Search } from '@/domain/search/createSearch';
import type { SearchedNames } from '@/domain/search/prepareForSearch';
import type { Destination, DestinationKind } from '@/domain/travel/types';
import { hasLoaded, type LoadState } from '@/hooks/loadState';
import { useSearchPreparation } from '@/hooks/useSearchPreparation';
import { formatNumber } from '@/i18n/format';

import { DESTINATION_ICONS } from './DestinationPhoto';

interface Props<T> {
  kind: DestinationKind;
  destinations: readonly T[] | undefined;
  load: LoadState;
  search: Search | null;
  renderRow: (destination: T) => ReactElement;
}

function searchedNames(destinations: readonly Destination[]): SearchedNames {
  return { names: destinations.map(({ name }) => name), dishNames: [] };
}

export function DestinationList<T extends Destination>({
  kind,
  destinations,
  load,
  search,
  renderRow,
}: Props<T>): ReactElement {
  const { t } = useTranslation();
  const rows = useMemo(
    () => destinations?.filter(({ name }) => search?.matchesName(name) ?? true) ?? [],
    [destinations, search],
  );
  useSearchPreparation(destinations, searchedNames);
  const hasAny = Boolean(destinations?.length);

  function emptyState(): ReactElement | false {
    if (hasAny) return <EmptyState icon={SearchX} title={t('common.noMatches')} />;
    if (load.isLoading) return <LoadingState title={t('common.loading')} />;
    return (
      hasLoaded(load) && (
        <EmptyState icon={DESTINATION_ICONS[kind]} title={t(`travel.none.${kind}`)} />
      )
    );
  }

  return (
    <List
      rows={rows}
      keyOf={({ id }) => id}
      renderRow={renderRow}
      empty={emptyState()}
      header={
        <>
          <LoadBanner
            load={load.failure && !hasAny ? { ...load, missing: 'all' } : load}
            hasContent={hasAny}
          />
          {rows.length > 0 && (
            <AppText variant="caption" ink="secondary">
              {dotted(t('travel.listed', { total: formatNumber(rows.length) }), t('travel.credit'))}
            </AppText>
          )}
        </>
      }
    />
  );
}
