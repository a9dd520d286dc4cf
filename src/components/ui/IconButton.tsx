import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { corner, shadow } from '@/theme/tokens';

import { useSurface } from './Card';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: LucideIcon;
  isOn?: boolean;
  isFloating?: boolean;
}

export function IconButton({ icon, isOn, isFloating, ...rest }: Props): ReactElement {
  return (
    <Touchable {...rest} style={[styles.button, isFloating && styles.floating, useSurface()]}>
      <Icon icon={icon} ink={isOn ? 'accent' : 'text'} isFilled={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: corner.full, borderWidth: 1 },
  floating: { boxShadow: shadow.floating },
});
