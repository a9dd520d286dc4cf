import Settings from 'lucide-react-native/icons/settings';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/navigation/routes';

export const SettingsButton = memo(function SettingsButton({
  isFloating,
}: {
  isFloating?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={Settings}
      label={t('settings.title')}
      isFloating={isFloating}
      onPress={() => navigation.navigate('Settings')}
    />
  );
});
