import { FlashList, type FlashListProps, useFlashListContext } from "@shopify/flash-list";
import { useDeferredValue } from "react";
import { View, type ViewProps } from "react-native";

// A row's layout event can arrive after the list has shrunk, and FlashList throws for an index that is gone.
const ListCell = ({ index, onLayout, ...props }: ViewProps & { index: number }) => {
  const list = useFlashListContext();
  const handleLayout: ViewProps["onLayout"] = (event) => {
    if (list?.getRef()?.getLayout(index)) onLayout?.(event);
  };
  return <View {...props} onLayout={handleLayout} />;
};

/** The rows mount one render after their screen, so the tap that opens it shows its result first. */
export const List = <Item,>(props: FlashListProps<Item>) => {
  const isScreenShown = useDeferredValue(true, false);
  return isScreenShown && <FlashList CellRendererComponent={ListCell} {...props} />;
};
