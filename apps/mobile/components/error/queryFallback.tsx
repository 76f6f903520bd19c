import { View } from "react-native";

import { getErrorMessage } from "@/lib/errors";
import { mergeClassNames } from "@/lib/styles";

import { Button } from "../ui/button";
import { EmptyState } from "../ui/emptyState";

type QueryFallbackProps = { error: unknown; refetch: () => unknown; className?: string };

/** What a query shows while it has no data: still placeholders, or why it failed. */
export const QueryFallback = ({ error, refetch, className }: QueryFallbackProps) => {
  if (error) {
    return (
      <EmptyState message={getErrorMessage(error)}>
        <Button variant="outline" label="Try again" onPress={() => refetch()} />
      </EmptyState>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className={mergeClassNames("gap-4", className)}
    >
      <View className="h-24 rounded-card bg-muted" />
      <View className="h-24 rounded-card bg-muted opacity-60" />
      <View className="h-24 rounded-card bg-muted opacity-30" />
    </View>
  );
};
