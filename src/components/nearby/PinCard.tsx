import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FeaturedDish } from '@/components/place/FeaturedDish';
import { PlaceRow } from '@/components/place/PlaceRow';
import { verdict } from '@/components/place/wording';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { useBottomClearance } from '@/components/ui/Screen';
import { Sheet, SHEET_HANDLE_HEIGHT } from '@/components/ui/Sheet';
import { spoken } from '@/components/ui/wording';
import { distanceM } from '@/domain/geo/distance';
import type { Pin } from '@/domain/nearby/pins';
import type { Nearby } from '@/hooks/map/useNearby';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackPress } from '@/hooks/useBackPress';
import { FOCUS_DELAY_MS, useFocusOnShow } from '@/hooks/useFocusOnShow';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { formatDistance } from '@/i18n/format';
import { space } from '@/theme/tokens';

import { PlaceList } from './PlaceList';

/** A focus change interrupts speech, so the announcement comes after it. */
const ANNOUNCEMENT_DELAY_MS = FOCUS_DELAY_MS + 100;

interface Props {
  pin: Pin;
  nearby: Nearby;
  fullHeight: number;
  onClose: () => void;
}

/** The place behind a pin, and under it any others that the pin stands for. */
export function PinCard({
  pin: { lead, places },
  nearby: { viewpoint, isFromCentre },
  fullHeight,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const others = useMemo(() => places.filter((rated) => rated !== lead), [places, lead]);
  const [bar, onBarLayout] = useMeasuredSize({ height: 52 });
  const [front, onFrontLayout] = useMeasuredSize({ height: 220 });
  const restHeight = Math.min(
    SHEET_HANDLE_HEIGHT + bar.height + front.height + useBottomClearance(),
    fullHeight,
  );
  const canGrow = others.length > 0 && restHeight < fullHeight;
  const heights = useMemo(
    () => (canGrow ? [restHeight, fullHeight] : [restHeight]),
    [canGrow, restHeight, fullHeight],
  );

  const title =
    others.length > 0 ? t('map.placesHere', { total: places.length }) : t('map.selected');
  const distance = formatDistance(distanceM(viewpoint.from, lead.place));
  const closeButton = useFocusOnShow(lead.place.id);
  useAnnouncement(
    spoken(title, lead.place.name, verdict(t, lead, viewpoint.concerns)),
    ANNOUNCEMENT_DELAY_MS,
  );
  useBackPress(onClose);

  return (
    <Sheet snapPoints={heights} enableDynamicSizing={false} enablePanDownToClose onClose={onClose}>
      <View
        role="dialog"
        aria-label={title}
        // A view that is flattened away receives no accessibility events.
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={layout.fill}
      >
        <View onLayout={onBarLayout} style={[layout.row, layout.gutter, styles.bar]}>
          <AppText role="heading" aria-level={2} variant="strong" style={layout.fill}>
            {title}
          </AppText>
          <IconButton ref={closeButton} icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        <PlaceList
          key={lead.place.id}
          places={others}
          order="score"
          viewpoint={viewpoint}
          header={
            <View onLayout={onFrontLayout} style={styles.front}>
              <PlaceRow
                rated={lead}
                distance={isFromCentre ? t('map.fromCentre', { distance }) : distance}
              />
              <FeaturedDish rated={lead} />
              {others.length > 0 && (
                <AppText variant="label" ink="secondary" isCentred>
                  {t('map.others', { count: others.length })}
                </AppText>
              )}
            </View>
          }
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ bar: { paddingBottom: space.sm }, front: { gap: space.sm } });
