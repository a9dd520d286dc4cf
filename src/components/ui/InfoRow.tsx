import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ToneName } from '@/theme/palette';
import { useIsTextLarge } from '@/theme/textScale';

import { AppText } from './AppText';
import { Icon, IconDisc } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';
import { spoken } from './wording';

interface Props {
  icon: LucideIcon;
  title: string;
  detail?: string;
  tone?: ToneName;
  trailing?: ReactNode;
}

export function InfoRow({ icon, title, detail, tone, trailing }: Props): ReactElement {
  return (
    <View style={layout.row}>
      {!useIsTextLarge() && <IconDisc icon={icon} tone={tone} />}
      <View style={layout.fill}>
        <AppText variant="strong">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="small" ink="secondary">
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

export function LinkRow({
  onPress,
  disabled,
  ...row
}: Props & { onPress: () => void; disabled?: boolean }): ReactElement {
  return (
    <Touchable label={spoken(row.title, row.detail)} onPress={onPress} disabled={disabled}>
      <InfoRow
        {...row}
        tone={disabled ? 'neutral' : row.tone}
        trailing={!disabled && <Icon icon={ChevronRight} ink="secondary" />}
      />
    </Touchable>
  );
}
