import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, shadow, space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { useSurface } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon?: LucideIcon;
  isOn: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, icon, isOn, onPress, role = 'checkbox' }: Props): ReactElement {
  const { accent } = usePalette();
  const surface = useSurface();
  const glyph = isOn ? Check : icon;
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isOn}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          isOn ? { backgroundColor: accent.ink, borderColor: accent.ink } : surface,
        ]}
      >
        {glyph && <Icon icon={glyph} ink={isOn ? 'onAccent' : 'accent'} size={16} />}
        <AppText variant="label" ink={isOn ? 'onAccent' : 'text'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export interface Choice<T> {
  options: readonly T[];
  selected: T | null | undefined;
  labelOf: (option: T) => string;
  onSelect: (option: T) => void;
}

export function ChoiceChips<T extends string>({
  label,
  options,
  selected,
  labelOf,
  onSelect,
}: Choice<T> & { label: string }): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={labelOf(option)}
          isOn={option === selected}
          onPress={() => onSelect(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 36,
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: corner.control,
    borderWidth: 1,
    boxShadow: shadow.card,
  },
});
