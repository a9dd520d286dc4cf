import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { PlaceRow } from '@/components/place/PlaceRow';
import { Icon } from '@/components/ui/Icon';
import { showToast } from '@/components/ui/Toasts';
import type { Star } from '@/domain/places/stars';
import { useRater } from '@/hooks/useFoodTable';
import { useAppDispatch } from '@/store/hooks';
import { starsAdded, starsRemoved } from '@/store/stars';
import { corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

const SWIPE_TO_REMOVE = 96;

function Underlay(): ReactElement {
  return (
    <View aria-hidden style={[styles.underlay, { backgroundColor: usePalette().caution.tint }]}>
      <Icon icon={Trash} ink="caution" size={24} />
    </View>
  );
}

export function StarredRow({ star }: { star: Star }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const rate = useRater();
  // With a mouse, letting go of a swipe also counts as a press.
  const isSwiping = useRef(false);

  const remove = (): void => {
    dispatch(starsRemoved([star.key]));
    showToast(t('starred.removed', { name: star.place.name }), {
      label: t('starred.undo'),
      onPress: () => dispatch(starsAdded([star])),
    });
  };

  return (
    <Swipeable
      renderRightActions={() => <Underlay />}
      rightThreshold={SWIPE_TO_REMOVE}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={remove}
    >
      <PlaceRow
        rated={rate(star.place)}
        isDelisted={star.isDelisted}
        mayOpen={() => !isSwiping.current}
        accessibilityActions={[{ name: 'remove', label: t('starred.remove') }]}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'remove' && remove()}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  underlay: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    borderRadius: corner.card,
  },
});
