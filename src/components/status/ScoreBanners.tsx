import type { ComponentProps, ReactElement } from 'react';

import { useFoodTable } from '@/hooks/useFoodTable';

import { LoadBanner } from './LoadBanner';
import { StorageBanners } from './StorageBanners';
import { TableBanner } from './TableBanner';

/** All that can make the scores on a screen stale, partial or not the user's own. */
export function ScoreBanners({
  load,
  hasContent,
}: ComponentProps<typeof LoadBanner>): ReactElement {
  const table = useFoodTable();
  return (
    <>
      <LoadBanner
        load={{ missing: load.missing, failure: load.failure ?? table.failure }}
        hasContent={hasContent}
      />
      <TableBanner />
      <StorageBanners />
    </>
  );
}
