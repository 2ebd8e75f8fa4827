import type { FlashListRef } from '@shopify/flash-list';
import { createContext, useContext, type ReactElement, type RefObject } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

export const ListRefContext = createContext<RefObject<Pick<FlashListRef<unknown>, 'getLayout'> | null>>({
  current: null,
});

/**
 * The `CellRendererComponent` of the list in `ListRefContext`.
 * A native layout event can arrive after the data has shrunk, and FlashList throws on its index (Shopify/flash-list#2291).
 */
export function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }): ReactElement {
  const listRef = useContext(ListRefContext);

  function handleLayout(event: LayoutChangeEvent): void {
    if (listRef.current?.getLayout(index)) onLayout?.(event);
  }

  return <View onLayout={handleLayout} {...viewProps} />;
}
