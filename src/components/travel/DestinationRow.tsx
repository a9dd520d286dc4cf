import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { spoken } from '@/components/ui/wording';
import type { Destination, DestinationKind } from '@/domain/travel/types';
import { useEnglishNames } from '@/hooks/useEnglishNames';
import { useIsTextLarge } from '@/theme/textScale';
import { space } from '@/theme/tokens';

import { DestinationPhoto } from './DestinationPhoto';
import { FestivalDates } from './FestivalDates';
import type { FestivalTiming } from './useFestivalTiming';

interface Props {
  destination: Destination;
  kind: DestinationKind;
  where: string;
  timing?: FestivalTiming;
  onPress: () => void;
}

export function DestinationRow({
  destination: { name, photo },
  kind,
  where,
  timing,
  onPress,
}: Props): ReactElement {
  const englishName = useEnglishNames().ofPlace(name);
  const isStacked = useIsTextLarge();
  return (
    <TouchableCard
      label={spoken(name, englishName, where, timing?.dates, timing?.remaining)}
      onPress={onPress}
      style={styles.card}
    >
      <View style={isStacked ? layout.stack : layout.row}>
        <DestinationPhoto photo={photo} kind={kind} isThumbnail />
        <View style={!isStacked && layout.fill}>
          <AppText variant="strong">{name}</AppText>
          {englishName !== null && <AppText variant="small">{englishName}</AppText>}
          <AppText variant="caption" ink="secondary">
            {where}
          </AppText>
        </View>
      </View>
      {timing && <FestivalDates timing={timing} />}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md, gap: space.sm } });
