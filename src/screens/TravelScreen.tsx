import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapFrame } from '@/components/map/MapFrame';
import { SettingsButton } from '@/components/settings/SettingsButton';
import { LoadBanner } from '@/components/status/LoadBanner';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { Page, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { Bounds } from '@/domain/geo/bounds';
import { REGION_OUTLINES } from '@/domain/geo/outlines';
import type { RegionCode } from '@/domain/geo/regions';
import { NOTHING_TO_LOAD } from '@/hooks/loadState';
import { useAppNavigation } from '@/navigation/routes';
import { useIsTextLarge } from '@/theme/textScale';
import { space } from '@/theme/tokens';

/** Includes Ulleungdo and Dokdo, and leaves room south of Jeju for the map provider's logo. */
const COUNTRY_BOUNDS: Bounds = { south: 32.6, west: 125.65, north: 38.7, east: 132.05 };
/** Region labels overlap below 48 points per degree of longitude. */
const MIN_MAP_WIDTH = 310;

export function TravelScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useAppNavigation();
  const flexBasis = useIsTextLarge() ? '100%' : '40%';
  const regions = useMemo(
    () =>
      REGION_OUTLINES.map((outline) => ({ ...outline, label: t(`travel.region.${outline.code}`) })),
    [t],
  );
  const open = (region: RegionCode): void => navigation.navigate('Region', { region });
  return (
    <Screen isTab title={t('travel.title')} actions={<SettingsButton />}>
      <Page>
        <LoadBanner load={NOTHING_TO_LOAD} hasContent />
        <AppText variant="small" ink="secondary">
          {t('travel.intro')}
        </AppText>
        <View style={styles.map}>
          <MapFrame
            aspectRatio={0.84}
            label={t('travel.mapLabel')}
            camera={COUNTRY_BOUNDS}
            regions={regions}
            onRegionPress={open}
          />
        </View>
        <Section title={t('travel.allRegions')}>
          <View role="group" aria-label={t('travel.allRegions')} style={styles.grid}>
            {regions.map(({ code, label }) => (
              <TouchableCard
                key={code}
                label={label}
                onPress={() => open(code)}
                style={[styles.region, { flexBasis }]}
              >
                <AppText variant="label">{label}</AppText>
                {i18n.language !== 'ko' && (
                  <AppText variant="caption" ink="secondary">
                    {t(`travel.region.${code}`, { lng: 'ko' })}
                  </AppText>
                )}
              </TouchableCard>
            ))}
          </View>
        </Section>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { width: '100%', minWidth: MIN_MAP_WIDTH, alignSelf: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  region: { flexGrow: 1, gap: 0, padding: space.md },
});
