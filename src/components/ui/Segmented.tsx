import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import type { Choice } from './Chip';
import { Touchable } from './Touchable';

export function Segmented<T extends string>({
  options,
  selected,
  labelOf,
  onSelect,
}: Choice<T>): ReactElement {
  const { accent, neutral } = usePalette();
  return (
    <View role="tablist" style={[styles.pill, { backgroundColor: neutral.tint }]}>
      {options.map((option) => {
        const isOn = option === selected;
        // With none chosen yet, each has to look like something to press.
        const idle = selected === null ? accent.tint : 'transparent';
        return (
          <Touchable
            key={option}
            role="tab"
            label={labelOf(option)}
            aria-selected={isOn}
            onPress={() => onSelect(option)}
            style={[styles.segment, { backgroundColor: isOn ? accent.ink : idle }]}
          >
            <AppText
              variant="label"
              ink={isOn ? 'onAccent' : selected === null ? 'accent' : 'neutral'}
              isCentred
            >
              {labelOf(option)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    padding: space.xs,
    borderRadius: corner.large,
  },
  segment: { flexGrow: 1, minWidth: '30%', paddingHorizontal: space.xs, borderRadius: corner.card },
});
