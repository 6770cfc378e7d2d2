// FlashList recycles rows out of order. A phone reads them by where they are drawn, but a browser's
// Tab key and screen reader follow the page. Moving the rows themselves would drop clicks, so the
// browser is told their order instead.
import { type RefObject, useLayoutEffect } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  index: number;
  ref: RefObject<(View & HTMLElement) | null>;
}

function OrderedRow({ index, ref, ...frame }: Props) {
  useLayoutEffect(() => {
    ref.current?.parentElement?.style.setProperty('reading-flow', 'source-order');
    ref.current?.style.setProperty('reading-order', String(index));
  }, [index, ref]);
  return <View ref={ref} {...frame} />;
}

export const RowFrame = Platform.select({ web: OrderedRow });
