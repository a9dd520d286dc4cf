import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAppNavigation } from '@/navigation/routes';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { retryStorage } from '@/store/persistence';
import type { StorageProblem } from '@/store/storageStatus';

export function isDamage(problem: StorageProblem): boolean {
  return problem === 'starsDamaged' || problem === 'criteriaDamaged';
}

/** Tells of stars or criteria that could not be read or saved. Damage is dealt with in Settings. */
export function StorageBanners({ isInSettings }: { isInSettings?: boolean }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const problems = useAppSelector((state) => state.storage.problems);
  const retry = { label: t('common.retry'), onPress: () => void dispatch(retryStorage()) };
  const review = isInSettings
    ? undefined
    : { label: t('status.review'), onPress: () => navigation.navigate('Settings') };
  return (
    <>
      {problems.map((problem) => (
        <Banner
          key={problem}
          tone="caution"
          icon={HardDrive}
          title={t(`status.storage.${problem}`)}
          action={isDamage(problem) ? review : retry}
        />
      ))}
    </>
  );
}
