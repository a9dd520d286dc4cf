import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BAND_ICONS } from '@/components/score/bandIcons';
import { layout } from '@/components/ui/layout';
import { Tag } from '@/components/ui/Tag';
import { countBands } from '@/domain/nearby/placeLists';
import { BANDS } from '@/domain/scoring/constants';
import type { Nearby } from '@/hooks/map/useNearby';
import { space } from '@/theme/tokens';

/** Doubles as the key to the pins. */
export function BandCounts({
  nearby: { shown, viewpoint, area },
}: {
  nearby: Nearby;
}): ReactElement {
  const { t } = useTranslation();
  const counts = countBands(shown, viewpoint.concerns);
  return (
    <View style={[layout.wrap, styles.counts]}>
      {area.load.isLoading && shown.length === 0 ? (
        <Tag text={t('map.loading')} />
      ) : (
        BANDS.map((band) => (
          <Tag
            key={band}
            tone={band}
            icon={BAND_ICONS[band]}
            text={t('map.bandCount', { total: counts[band], band: t(`score.band.${band}`) })}
          />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({ counts: { justifyContent: 'center', gap: space.xs } });
