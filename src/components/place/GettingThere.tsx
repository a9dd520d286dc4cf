import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, Share, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { handOff } from '@/components/ui/handOff';
import { layout } from '@/components/ui/layout';
import { mapLink, phoneLink, shareText, type Spot } from '@/domain/places/links';
import { space } from '@/theme/tokens';

export function GettingThere({
  spot,
  phone,
}: {
  spot: Spot;
  phone: string | null | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const dial = phoneLink(phone ?? '');
  const open = (link: string): void => void handOff(t, () => Linking.openURL(link));
  return (
    <View style={layout.wrap}>
      <Button
        icon={Navigation}
        label={t('common.openMaps')}
        style={styles.action}
        onPress={() => open(mapLink(spot, Platform.OS))}
      />
      {dial && (
        <Button
          icon={Phone}
          label={t('common.call')}
          style={styles.action}
          onPress={() => open(dial)}
        />
      )}
      <Button
        icon={Share2}
        label={t('common.share')}
        style={styles.action}
        onPress={() => handOff(t, () => Share.share({ message: shareText(spot) }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.md },
});
