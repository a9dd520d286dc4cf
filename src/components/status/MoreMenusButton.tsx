import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { Area } from '@/hooks/area/useArea';
import { useIsOffline } from '@/hooks/useIsOffline';

export function MoreMenusButton({
  area: { menus, isTooWide },
  isFloating,
}: {
  area: Area;
  isFloating?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { isLoading, failure } = menus.load;
  if (useIsOffline() || isTooWide || failure || menus.dueCount === 0) return null;
  return (
    <Button
      icon={ListPlus}
      label={t(isLoading ? 'map.loadingMenus' : 'map.moreMenus')}
      disabled={isLoading}
      isFloating={isFloating}
      onPress={menus.loadMore}
    />
  );
}
