import { useMutation } from "@tanstack/react-query";
import { View } from "react-native";

import { useAccount, useServices } from "@/data/contexts";
import { redateItem } from "@/data/queue/createItem";
import type { QueueItem } from "@/data/queue/item";
import { useStore } from "@/lib/stores/useStore";

import { ErrorMessage } from "../form/errorMessage";
import { Badge } from "../ui/badge";
import { Button } from "../ui/button";
import { askConfirmation } from "../ui/confirmation";

export const PendingBadge = ({ item }: { item: QueueItem }) => {
  const progress = useStore(useAccount().queue.uploadProgress);
  return progress?.itemId === item.id ? (
    <Badge icon="upload" label={`Sending ${Math.round(progress.fraction * 100)}%`} />
  ) : (
    <Badge icon="clock" label="Pending" />
  );
};

/** The pending badge of a queued item, or why it was refused and what can be done about it. */
export const QueueStatus = ({ item }: { item: QueueItem }) => {
  const { queue } = useAccount();
  const { clock } = useServices();
  const retry = useMutation({ mutationFn: queue.enqueue });
  if (!item.refusal) {
    return (
      <View className="flex-row flex-wrap items-center">
        <PendingBadge item={item} />
        <Button variant="ghost" label="Send now" onPress={queue.resume} className="-my-2.5" />
      </View>
    );
  }

  const confirmDiscard = () =>
    askConfirmation({
      title: "Discard this?",
      message: "It hasn't been sent, and it will be removed from this phone.",
      cancelLabel: "Keep it",
      confirmLabel: "Discard",
      onConfirm: () => queue.discard(item),
    });

  return (
    <View className="max-w-full gap-2">
      <ErrorMessage error={retry.error ?? item.refusal.message} />
      <View className="flex-row flex-wrap gap-2">
        {item.refusal.code === "timeInFuture" && (
          <Button
            label="Use current time"
            onPress={() => retry.mutate(redateItem(item, clock.getNow()))}
          />
        )}
        <Button variant="outline" label="Retry" onPress={() => retry.mutate(item)} />
        <Button variant="outline" label="Discard" onPress={confirmDiscard} />
      </View>
    </View>
  );
};
