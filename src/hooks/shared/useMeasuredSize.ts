import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/types/geometry.types';

/** The size is null until the first layout, and keeps its value while the view is hidden. */
export function useMeasuredSize() {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return { size, handleLayout };
}
