import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';

interface FactProps {
  label: string;
  /** Nothing is drawn for a missing one. */
  text: string | null | undefined;
  icon?: LucideIcon;
}

/** A label over text that can be selected and copied. */
export function Fact({ label, text, icon }: FactProps): ReactElement | null {
  if (!text) return null;
  return (
    <View style={styles.fact}>
      {icon && <Icon icon={icon} ink="accent" size={18} />}
      <View style={layout.fill}>
        <AppText variant="tag" ink="secondary">
          {label}
        </AppText>
        <AppText selectable>{text}</AppText>
      </View>
    </View>
  );
}

/** A label and its value at the two ends of one line. */
export function Pair({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.pair}>
      <AppText variant="small" ink="secondary">
        {label}
      </AppText>
      <AppText variant="label">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: space.md },
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
