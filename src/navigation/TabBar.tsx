import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import Compass from 'lucide-react-native/icons/compass';
import MapIcon from 'lucide-react-native/icons/map';
import Star from 'lucide-react-native/icons/star';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useSurface } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { corner, shadow, space, TAB_BAR } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

const TABS = [
  { route: 'Map', icon: MapIcon, title: 'map.title' },
  { route: 'Travel', icon: Compass, title: 'travel.title' },
  { route: 'Starred', icon: Star, title: 'starred.title' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const bottom = Math.max(insets.bottom, TAB_BAR.margin);
  return (
    <View
      role="tablist"
      style={[styles.bar, useSurface(), { bottom }]}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && reportHeight?.(layout.height + bottom)
      }
    >
      {TABS.map(({ route, icon, title }) => {
        const isOn = state.routes[state.index]?.name === route;
        const ink = isOn ? 'accent' : 'secondary';
        return (
          <Touchable
            key={route}
            role="tab"
            label={t(title)}
            aria-selected={isOn}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}
          >
            <View style={[styles.disc, isOn && { backgroundColor: accent.tint }]}>
              <Icon icon={icon} ink={ink} />
            </View>
            <AppText variant="tag" ink={ink}>
              {t(title)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: TAB_BAR.margin,
    right: TAB_BAR.margin,
    minHeight: TAB_BAR.height,
    flexDirection: 'row',
    borderRadius: corner.control,
    borderWidth: 1,
    boxShadow: shadow.floating,
  },
  tab: { flexGrow: 1, minWidth: '28%', alignItems: 'center', paddingVertical: space.xs },
  disc: { padding: space.sm, borderRadius: corner.full, overflow: 'hidden' },
});
