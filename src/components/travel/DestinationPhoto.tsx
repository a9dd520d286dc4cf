import { Image } from 'expo-image';
import Landmark from 'lucide-react-native/icons/landmark';
import Mountain from 'lucide-react-native/icons/mountain';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import type { DestinationKind, Photo } from '@/domain/travel/types';
import { corner } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

export const DESTINATION_ICONS = { sight: Mountain, culture: Landmark, festival: PartyPopper };

const HILLS = ['M0 76 Q22 56 46 76 T100 68 V100 H0 Z', 'M0 92 Q34 74 62 88 T100 84 V100 H0 Z'];

interface Props {
  photo: Photo | null;
  kind: DestinationKind;
  isThumbnail?: boolean;
}

/** A photo that may not be altered is shown whole, corners included, with nothing over it. */
export function DestinationPhoto({ photo, kind, isThumbnail }: Props): ReactElement {
  const { accent, neutral } = usePalette();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const url = photo && (isThumbnail ? photo.thumbnailUrl : photo.url);

  if (photo && url && url !== failedUrl) {
    return (
      <Image
        source={url}
        recyclingKey={url}
        accessibilityLabel=""
        contentFit={photo.mayAlter ? 'cover' : 'contain'}
        onError={() => setFailedUrl(url)}
        style={[
          isThumbnail ? styles.thumbnail : styles.hero,
          photo.mayAlter && styles.rounded,
          { backgroundColor: neutral.tint },
        ]}
      />
    );
  }
  return (
    <View
      aria-hidden
      style={[
        isThumbnail ? styles.thumbnail : styles.band,
        styles.rounded,
        styles.centred,
        { backgroundColor: accent.tint },
      ]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        {HILLS.map((hill) => (
          <Path key={hill} d={hill} fill={accent.fill} opacity={0.18} />
        ))}
      </Svg>
      <Icon icon={DESTINATION_ICONS[kind]} ink="accent" size={isThumbnail ? 24 : 40} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 96, height: 64 },
  hero: { width: '100%', aspectRatio: 3 / 2 },
  band: { height: 120 },
  rounded: { borderRadius: corner.small, overflow: 'hidden' },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
