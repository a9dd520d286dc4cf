import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

const WIDEST_PHONE = 500;
const BEZEL = 10;

/** Names the data in use, and in a wide window holds the app to a phone's size. */
export function PhoneFrame({
  caption,
  children,
}: {
  caption: string;
  children: ReactNode;
}): ReactElement {
  const isWide = useWindowDimensions().width > WIDEST_PHONE;
  return (
    <View style={[styles.desk, isWide && styles.wideDesk]}>
      <View style={[styles.screen, isWide && styles.phone]}>
        <View role="main" style={styles.screen}>
          {children}
        </View>
        <Text role="contentinfo" style={styles.caption}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, backgroundColor: '#475569' },
  wideDesk: { alignItems: 'center', justifyContent: 'center', padding: 12 },
  screen: { flex: 1, overflow: 'hidden' },
  phone: {
    width: 390 + 2 * BEZEL,
    maxHeight: 844 + 2 * BEZEL,
    borderWidth: BEZEL,
    borderRadius: 36,
    borderColor: '#0f172a',
  },
  caption: {
    fontSize: 11,
    lineHeight: 16,
    textAlign: 'center',
    color: '#e2e8f0',
    backgroundColor: '#0f172a',
  },
});
