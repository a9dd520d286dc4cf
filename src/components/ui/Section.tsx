import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

import { AppText } from './AppText';

interface Props {
  title: string;
  note?: string;
  children?: ReactNode;
}

export function Section({ title, note, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <View>
        <AppText role="heading" aria-level={2} variant="heading">
          {title}
        </AppText>
        {note !== undefined && (
          <AppText variant="small" ink="secondary">
            {note}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.md, paddingTop: space.sm } });
