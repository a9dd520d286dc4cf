import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { concernNames } from '@/components/score/wording';
import { Button } from '@/components/ui/Button';
import { handOff } from '@/components/ui/handOff';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/Toasts';
import type { MapCamera } from '@/hooks/map/useMapCamera';
import { useConcerns } from '@/hooks/useConcerns';
import { useAppNavigation } from '@/navigation/routes';
import { space } from '@/theme/tokens';

/** Google's logo, at the bottom left, has to stay in sight. */
const LOGO_WIDTH = 76;

export const MapButtons = memo(function MapButtons({
  goToUser,
}: Pick<MapCamera, 'goToUser'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const criteria = concernNames(t, useConcerns());

  const locate = async (): Promise<void> => {
    const { status } = await goToUser();
    if (status === 'off') {
      showToast(t('map.allowLocation'), {
        label: t('map.phoneSettings'),
        onPress: () => handOff(t, () => Linking.openSettings()),
      });
    } else if (status !== 'found') showToast(t(`map.location.${status}`));
  };

  return (
    <View style={styles.row}>
      <Button
        kind="plain"
        isFloating
        icon={SlidersHorizontal}
        label={`${t('criteria.title')}: ${criteria}`}
        title={criteria}
        style={styles.criteria}
        onPress={() => navigation.navigate('Criteria')}
      />
      <IconButton icon={LocateFixed} isFloating label={t('map.myLocation')} onPress={locate} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: space.sm,
    marginTop: 'auto',
    paddingLeft: LOGO_WIDTH,
    paddingRight: space.lg,
    paddingBottom: space.md,
    pointerEvents: 'box-none',
  },
  criteria: { flexShrink: 1, paddingHorizontal: space.md },
});
