import type { FlashListProps } from '@shopify/flash-list';
import { useState } from 'react';

const TOP_THRESHOLD = 8;

/** Returns list props: a scrolled list keeps its position, and one at its top shows new rows. */
export function useScrollAnchoring(): Pick<
  FlashListProps<unknown>,
  'onScroll' | 'maintainVisibleContentPosition'
> {
  const [isAtTop, setIsAtTop] = useState(true);
  return {
    onScroll: ({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y < TOP_THRESHOLD),
    maintainVisibleContentPosition: { disabled: isAtTop },
  };
}
