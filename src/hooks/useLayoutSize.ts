import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/face/point';

interface LayoutSize {
  /** Null until the first layout. */
  size: Size | null;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useLayoutSize(): LayoutSize {
  const [size, setSize] = useState<Size | null>(null);

  return {
    size,
    onLayout: ({ nativeEvent: { layout } }) =>
      setSize({ width: layout.width, height: layout.height }),
  };
}
