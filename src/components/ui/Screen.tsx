import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTextLarge } from '@/theme/textScale';
import { space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout } from './layout';

/** The room that the home bar, and on a tab the floating bar, take from the end of a page. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  return (useContext(BottomTabBarHeightContext) ?? bottom) + space.lg;
}

export function Ground({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      // An edge-to-edge Android window is not resized. iOS lists adjust their own insets.
      enabled={Platform.OS === 'android'}
      behavior="padding"
      style={[layout.fill, { paddingTop: top, backgroundColor: usePalette().ground }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

interface Props {
  title: string;
  /** A tab has a large title and no way back. */
  isTab?: boolean;
  actions?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, isTab, actions, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // With large text, a heading-sized word does not fit between the two header buttons.
  const stackTitleVariant = useIsTextLarge() ? 'label' : 'heading';
  return (
    <Ground>
      <View style={styles.header}>
        {!isTab && (
          <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigation.goBack} />
        )}
        <AppText role="heading" variant={isTab ? 'title' : stackTitleVariant} style={layout.fill}>
          {title}
        </AppText>
        {actions}
      </View>
      {children}
    </Ground>
  );
}

export function Page({
  children,
  isCentred,
}: {
  children: ReactNode;
  isCentred?: boolean;
}): ReactElement {
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[styles.page, isCentred && styles.centred, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  page: { gap: space.md, paddingHorizontal: space.gutter },
  centred: { flexGrow: 1, justifyContent: 'center', paddingTop: space.xl },
});
