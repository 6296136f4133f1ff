import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/domain/size';

/** Returns the size of a view, null before its first layout, and the view's `onLayout` handler. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    setSize(width > 0 && height > 0 ? { width, height } : null);
  }

  return [size, handleLayout];
}
