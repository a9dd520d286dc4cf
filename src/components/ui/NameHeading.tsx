import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface Props {
  name: string;
  englishName: string | null;
  note?: string;
}

/** The Korean name, large enough to show to staff, over its English one. */
export function NameHeading({ name, englishName, note }: Props): ReactElement {
  return (
    <View>
      <AppText role="heading" aria-level={2} variant="figure" selectable>
        {name}
      </AppText>
      {englishName !== null && <AppText>{englishName}</AppText>}
      {Boolean(note) && (
        <AppText variant="small" ink="secondary" selectable>
          {note}
        </AppText>
      )}
    </View>
  );
}
