import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { corner, shadow, space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { AppText, type Ink } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  kind?: 'primary' | 'soft' | 'plain' | 'danger';
  icon?: LucideIcon;
  /** Drawn in place of the label, where the surroundings say the rest. */
  title?: string;
  isFloating?: boolean;
}

export function Button({
  kind = 'soft',
  icon,
  title,
  isFloating,
  style,
  ...rest
}: Props): ReactElement {
  const { accent, caution, card } = usePalette();
  const looks: Record<typeof kind, [string, Ink]> = {
    primary: [accent.ink, 'onAccent'],
    soft: [accent.tint, 'accent'],
    plain: [card, 'accent'],
    danger: [caution.tint, 'caution'],
  };
  const [backgroundColor, ink] = looks[kind];
  return (
    <Touchable
      {...rest}
      style={[styles.button, isFloating && styles.floating, { backgroundColor }, style]}
    >
      {icon && <Icon icon={icon} ink={ink} size={18} />}
      <AppText variant="label" ink={ink} isCentred>
        {title ?? rest.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corner.control,
  },
  floating: { boxShadow: shadow.floating },
});
