import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

// react-native-web calls the `onLayout` that it captured a tick earlier, and FlashList's handler throws
// if the list has shrunk since. This cell always calls the current one.
const ListCell = ({ index: _index, onLayout, ...props }: ViewProps & { index: number }) => {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
  });
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
};

export const List = <Item,>(props: FlashListProps<Item>) => (
  <FlashList CellRendererComponent={ListCell} {...props} />
);
