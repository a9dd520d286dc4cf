import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** A view's size, which text size and language decide. A hidden view keeps its last one. */
export function useMeasuredSize(
  estimate: Partial<Size>,
): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({
    width: estimate.width ?? 0,
    height: estimate.height ?? 0,
  });
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const { width, height } = layout;
    setSize((last) =>
      width === 0 || (last.width === width && last.height === height) ? last : { width, height },
    );
  }, []);
  return [size, onLayout];
}
