// FlashList, as every list in the app needs it.
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

import { DISMISS_ON_DRAG } from '@/ui/KeyboardScroll';

import { RowFrame } from './RowFrame';

// FlashList would otherwise hold the scroll position steady, and so hide a new first row.
const UNANCHORED = { disabled: true };

/** How far past the screen rows are kept ready. A browser's default is twice a phone's. */
const DRAW_DISTANCE = 250;

export function LongList<Row extends { id: string }>(
  props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }
) {
  return (
    <FlashList
      tabIndex={0}
      keyExtractor={(row) => row.id}
      CellRendererComponent={RowFrame}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_ON_DRAG}
      drawDistance={DRAW_DISTANCE}
      {...props}
    />
  );
}
