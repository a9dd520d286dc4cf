import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { Tag } from '@/components/ui/Tag';
import { space } from '@/theme/tokens';

import type { Caveat } from './wording';

const LOOKS = {
  high: { tone: 'caution', icon: CircleAlert },
  unknown: { tone: 'moderate', icon: CircleQuestionMark },
  note: { tone: 'neutral', icon: Info },
} as const;

export function Caveats({
  caveats,
  isCentred,
}: {
  caveats: Caveat[];
  isCentred?: boolean;
}): ReactElement | null {
  if (caveats.length === 0) return null;
  return (
    <View style={[layout.wrap, styles.tags, isCentred && styles.centred]}>
      {caveats.map(({ text, kind }) => (
        <Tag key={text} text={text} {...LOOKS[kind]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { gap: space.xs },
  centred: { justifyContent: 'center' },
});
