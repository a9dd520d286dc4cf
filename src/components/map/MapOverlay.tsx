import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MoreMenusButton } from '@/components/status/MoreMenusButton';
import { Button } from '@/components/ui/Button';
import type { Nearby } from '@/hooks/map/useNearby';
import { space } from '@/theme/tokens';

import { MapButtons } from './MapButtons';
import { MapNotices } from './MapNotices';

/** What floats over the open part of the map, between the chips and the sheet. */
export function MapOverlay({
  nearby,
  areTilesLate,
}: {
  nearby: Nearby;
  areTilesLate: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { map, area } = nearby;
  return (
    <View style={styles.overlay}>
      <ScrollView bounces={false} style={styles.notices} contentContainerStyle={styles.noticeStack}>
        <MapNotices nearby={nearby} areTilesLate={areTilesLate} />
      </ScrollView>
      <View style={styles.action}>
        {map.canSearchHere ? (
          <Button
            kind="primary"
            isFloating
            icon={RotateCw}
            label={t('map.searchHere')}
            onPress={map.searchHere}
          />
        ) : (
          <MoreMenusButton area={area} isFloating />
        )}
      </View>
      <MapButtons goToUser={map.goToUser} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: 'box-none' },
  notices: { flexGrow: 0 },
  noticeStack: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.xs },
  action: {
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    pointerEvents: 'box-none',
  },
});
