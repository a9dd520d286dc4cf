import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppMap } from '@/components/map/AppMap';
import { FilterChips } from '@/components/map/FilterChips';
import { MapOverlay } from '@/components/map/MapOverlay';
import { useMarkers } from '@/components/map/useMarkers';
import type { NearbyList } from '@/components/nearby/NearbyLists';
import { NearbySheet } from '@/components/nearby/NearbySheet';
import { PinCard } from '@/components/nearby/PinCard';
import { SettingsButton } from '@/components/settings/SettingsButton';
import { layout } from '@/components/ui/layout';
import { SearchField } from '@/components/ui/SearchField';
import { SHEET_HANDLE_HEIGHT } from '@/components/ui/Sheet';
import { pinOfPlace } from '@/domain/nearby/pins';
import { useNearby } from '@/hooks/map/useNearby';
import { useTileDeadline } from '@/hooks/map/useTileDeadline';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { space } from '@/theme/tokens';

/** The least that the controls and the sheet ever cover. The first search spans all the rest. */
const MIN_COVERED_HEIGHT = 280;
/** Past this the first search would take more tiles than a street is worth. */
const MAX_ASPECT = 2;

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const { top: statusBar } = useSafeAreaInsets();
  const [screen, onScreenLayout] = useMeasuredSize(useWindowDimensions());
  const [controls, onControlsLayout] = useMeasuredSize({ height: statusBar + 110 });
  const [sheetHeader, onSheetHeaderLayout] = useMeasuredSize({ height: 99 });
  const peekHeight = SHEET_HANDLE_HEIGHT + sheetHeader.height + useBottomTabBarHeight();
  const fullHeight = screen.height - controls.height;
  const padding = useMemo(
    () => ({ top: controls.height, bottom: peekHeight }),
    [controls.height, peekHeight],
  );

  const nearby = useNearby(
    Math.min(Math.max((screen.height - MIN_COVERED_HEIGHT) / screen.width, 0), MAX_ASPECT),
  );
  const { map } = nearby;
  const { pins, markers } = useMarkers(nearby.shown, map.view);
  const { areTilesLate, onTilesLoaded } = useTileDeadline();
  const [list, setList] = useState<NearbyList | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const pin = useMemo(() => pinOfPlace(pins, selectedId), [pins, selectedId]);
  // A card whose pin was filtered or panned away should not spring back with the pin.
  if (selectedId !== null && !pin) setSelectedId(null);

  const select = useCallback((id: string | null) => {
    Keyboard.dismiss();
    setList(null);
    setSelectedId(id);
  }, []);
  const deselect = useCallback(() => select(null), [select]);
  const showResults = (): void => {
    setSelectedId(null);
    setList(list ?? 'places');
  };

  return (
    <View onLayout={onScreenLayout} style={styles.screen}>
      {/* Before the map, so that focus reaches the controls and lists ahead of a hundred pins. */}
      <View style={[StyleSheet.absoluteFill, styles.front]}>
        <View style={[styles.open, { marginBottom: peekHeight }]}>
          <View
            onLayout={onControlsLayout}
            style={[styles.controls, { paddingTop: statusBar + space.md }]}
          >
            <View style={styles.searchRow}>
              <View style={layout.fill}>
                <SearchField
                  isFloating
                  label={t('map.search')}
                  query={nearby.query}
                  onChange={nearby.setQuery}
                  onSubmit={showResults}
                />
              </View>
              <SettingsButton isFloating />
            </View>
            <FilterChips filter={nearby.filter} onChange={nearby.setFilter} />
          </View>
          {!list && <MapOverlay nearby={nearby} areTilesLate={areTilesLate} />}
        </View>
        {pin ? (
          <PinCard pin={pin} nearby={nearby} fullHeight={fullHeight} onClose={deselect} />
        ) : (
          <NearbySheet
            nearby={nearby}
            list={list}
            onListChange={setList}
            peekHeight={peekHeight}
            fullHeight={fullHeight}
            onHeaderLayout={onSheetHeaderLayout}
          />
        )}
      </View>
      <AppMap
        label={t('map.label')}
        camera={map.camera}
        padding={padding}
        markers={markers}
        highlight={pin?.lead.place}
        userPosition={map.whereabouts?.position}
        onViewChange={map.onViewChange}
        onMarkerPress={select}
        onBackgroundPress={deselect}
        onTilesLoaded={onTilesLoaded}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  front: { zIndex: 1, pointerEvents: 'box-none' },
  open: { flex: 1, pointerEvents: 'box-none' },
  controls: { gap: space.xs, paddingBottom: space.xs },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
});
