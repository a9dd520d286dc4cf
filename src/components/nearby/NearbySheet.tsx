import type BottomSheet from '@gorhom/bottom-sheet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import type { Nearby } from '@/hooks/map/useNearby';
import { useBackPress } from '@/hooks/useBackPress';
import { useFocusOnShow } from '@/hooks/useFocusOnShow';
import { useIsTextLarge } from '@/theme/textScale';
import { space } from '@/theme/tokens';

import { BandCounts } from './BandCounts';
import { NEARBY_LISTS, NearbyLists, type NearbyList } from './NearbyLists';

interface Props {
  nearby: Nearby;
  /** Null while the sheet only peeks. */
  list: NearbyList | null;
  onListChange: (list: NearbyList | null) => void;
  peekHeight: number;
  fullHeight: number;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
}

export function NearbySheet({
  nearby,
  list,
  onListChange,
  peekHeight,
  fullHeight,
  onHeaderLayout,
}: Props): ReactElement {
  const { t } = useTranslation();
  const heights = useMemo(
    () => [peekHeight, Math.max(fullHeight, peekHeight + 1)],
    [peekHeight, fullHeight],
  );
  const close = (): void => onListChange(null);
  const closeButton = useFocusOnShow(list && 'open');
  useBackPress(list && close);

  // `index` is only the initial position: changing it writes a shared value during render.
  const snapIndex = list ? 1 : 0;
  const [initialSnapIndex] = useState(snapIndex);
  const sheetRef = useRef<BottomSheet>(null);
  useEffect(() => sheetRef.current?.snapToIndex(snapIndex), [snapIndex]);

  return (
    <Sheet
      ref={sheetRef}
      index={initialSnapIndex}
      snapPoints={heights}
      enableDynamicSizing={false}
      animateOnMount={false}
      // `onChange` fires when the animation ends, which would show an empty sheet until then.
      onAnimate={(_fromIndex, toIndex) => toIndex > 0 && !list && onListChange('places')}
      onChange={(index) => onListChange(index > 0 ? (list ?? 'places') : null)}
    >
      <View
        role="region"
        aria-label={t('map.nearby')}
        collapsable={false}
        onAccessibilityEscape={close}
        style={layout.fill}
      >
        <View onLayout={onHeaderLayout} style={styles.header}>
          {!useIsTextLarge() && <BandCounts nearby={nearby} />}
          <View style={layout.row}>
            <View style={layout.fill}>
              <Segmented
                options={NEARBY_LISTS}
                selected={list}
                labelOf={(each) => t(`map.list.${each}`)}
                onSelect={onListChange}
              />
            </View>
            {list && (
              <IconButton
                ref={closeButton}
                icon={ChevronDown}
                label={t('map.closeList')}
                onPress={close}
              />
            )}
          </View>
        </View>
        {list && <NearbyLists nearby={nearby} list={list} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
