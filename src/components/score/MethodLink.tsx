import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useAppNavigation } from '@/navigation/routes';

export function MethodLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <Button
        icon={BookOpen}
        label={t('score.how')}
        onPress={() => navigation.navigate('Method')}
      />
      <AppText variant="caption" ink="secondary" isCentred>
        {t('score.estimate')}
      </AppText>
    </>
  );
}
