import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { layout } from './layout';
import { ListCell } from './ListCell';
import { useBottomClearance } from './Screen';
import { Section } from './Section';

/** A row that begins a labelled section. */
export interface Heading {
  heading: string;
  note?: string;
}

export interface ListProps<T> extends Pick<FlashListProps<T>, 'renderScrollComponent'> {
  rows: readonly (T | Heading)[];
  keyOf: (row: T) => string;
  renderRow: (row: T) => ReactElement;
  header?: ReactNode;
  empty?: ReactNode;
  footer?: ReactNode;
}

function isHeading(row: object): row is Heading {
  return 'heading' in row;
}

// A list that is sorted or filtered anew should show its top, not follow the row that was there.
const STAY_PUT = { disabled: true };

/** A page that is a list of cards. */
export function List<T extends object>({
  rows,
  keyOf,
  renderRow,
  header,
  empty,
  footer,
  ...rest
}: ListProps<T>): ReactElement {
  const paddingBottom = useBottomClearance();
  return (
    <FlashList
      {...rest}
      data={rows}
      keyExtractor={(row) => (isHeading(row) ? row.heading : keyOf(row))}
      getItemType={(row) => (isHeading(row) ? 'heading' : 'row')}
      renderItem={({ item }) => (
        <View style={layout.listRow}>
          {isHeading(item) ? <Section title={item.heading} note={item.note} /> : renderRow(item)}
        </View>
      )}
      CellRendererComponent={ListCell}
      ListHeaderComponent={
        header ? <View style={[layout.listRow, layout.stack]}>{header}</View> : null
      }
      ListEmptyComponent={<View style={layout.listRow}>{empty}</View>}
      ListFooterComponent={
        <View style={[layout.gutter, layout.stack, { paddingBottom }]}>{footer}</View>
      }
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      automaticallyAdjustKeyboardInsets
    />
  );
}
