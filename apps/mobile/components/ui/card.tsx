import { View, type ViewProps } from "react-native";

import { mergeClassNames } from "@/lib/styles";

export const Card = ({ className, ...props }: ViewProps) => (
  <View
    className={mergeClassNames("gap-3 rounded-card border border-border bg-card p-4", className)}
    {...props}
  />
);
