import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { LinkRow } from '@/components/ui/InfoRow';
import { layout } from '@/components/ui/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** A deletion that asks first, in place. */
export function ConfirmRow({
  action,
  onConfirm,
}: {
  action: 'clear' | 'discard';
  onConfirm: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const warning = t(`settings.${action}Warning`);
  useAnnouncement(isAsking ? warning : null);
  const confirm = (): void => {
    setIsAsking(false);
    onConfirm();
  };
  return (
    <>
      <LinkRow
        icon={Trash}
        tone="caution"
        title={t(`settings.${action}`)}
        detail={t(`settings.${action}Detail`)}
        onPress={() => setIsAsking(!isAsking)}
      />
      {isAsking && (
        <>
          <AppText variant="small">{warning}</AppText>
          <View style={layout.wrap}>
            <Button
              label={t('common.cancel')}
              style={layout.grow}
              onPress={() => setIsAsking(false)}
            />
            <Button
              kind="danger"
              label={t(`settings.${action}Now`)}
              style={layout.grow}
              onPress={confirm}
            />
          </View>
        </>
      )}
    </>
  );
}
