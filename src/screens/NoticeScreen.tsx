import Gauge from 'lucide-react-native/icons/gauge';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandCard } from '@/components/settings/BrandCard';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { Ground, Page } from '@/components/ui/Screen';
import { useAppDispatch } from '@/store/hooks';
import { noticeAccepted } from '@/store/preferences';

export function NoticeScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Ground>
      <Page isCentred>
        <BrandCard isHero />
        <Card>
          <InfoRow icon={Gauge} title={t('start.estimateTitle')} detail={t('start.estimate')} />
          <Divider />
          <InfoRow icon={Stethoscope} title={t('start.medicalTitle')} detail={t('start.medical')} />
          <Divider />
          <InfoRow icon={ShieldCheck} title={t('start.privateTitle')} detail={t('start.private')} />
        </Card>
        <Button
          kind="primary"
          label={t('start.continue')}
          onPress={() => dispatch(noticeAccepted())}
        />
      </Page>
    </Ground>
  );
}
