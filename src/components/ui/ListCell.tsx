import type { ReactElement } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

function isStaleIndexError(error: unknown): boolean {
  return error instanceof Error && error.message.includes('index out of bounds');
}

/**
 * FlashList 2 throws when a cell's `onLayout` arrives after `data` has shrunk below the cell's
 * index, which is fatal in a release build. Remove this once `validateItemSize` checks the index.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const handleLayout = (event: LayoutChangeEvent): void => {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!isStaleIndexError(error)) throw error;
    }
  };
  return <View {...viewProps} onLayout={handleLayout} />;
}
