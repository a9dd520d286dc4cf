import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsButton } from '@/components/settings/SettingsButton';
import { StarredRow } from '@/components/starred/StarredRow';
import { ScoreBanners } from '@/components/status/ScoreBanners';
import { AppText } from '@/components/ui/AppText';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { NOTHING_TO_LOAD } from '@/hooks/loadState';
import { useStars } from '@/hooks/useStars';
import { useAppSelector } from '@/store/hooks';

export function StarredScreen(): ReactElement {
  const { t } = useTranslation();
  const stars = useStars();
  const isRestored = useAppSelector((state) => state.storage.starsRestored);
  return (
    <Screen isTab title={t('starred.title')} actions={<SettingsButton />}>
      <List
        rows={stars}
        keyOf={({ key }) => key}
        // The key keeps a recycled row from inheriting another's swipe.
        renderRow={(star) => <StarredRow key={star.key} star={star} />}
        header={
          <>
            <ScoreBanners load={NOTHING_TO_LOAD} hasContent />
            {stars.length > 0 && (
              <AppText variant="small" ink="secondary">
                {t('starred.swipeHint')}
              </AppText>
            )}
          </>
        }
        empty={
          isRestored ? (
            <EmptyState icon={Star} title={t('starred.empty')} detail={t('starred.emptyDetail')} />
          ) : (
            <LoadingState title={t('common.loading')} />
          )
        }
      />
    </Screen>
  );
}
