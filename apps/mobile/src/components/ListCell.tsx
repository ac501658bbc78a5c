import { useFlashListContext } from '@shopify/flash-list';
import type { ComponentPropsWithRef } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

interface Props extends ComponentPropsWithRef<typeof View> {
  index: number;
}

/**
 * A `CellRendererComponent` that drops a layout event which arrives after the
 * list has shrunk past `index`. FlashList throws "index out of bounds" for one.
 */
export default function ListCell({ index, onLayout, ...viewProps }: Props) {
  const list = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent) {
    if (list?.getRef()?.getLayout(index)) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
