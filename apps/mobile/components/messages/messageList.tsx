import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";

import { useHome } from "@/data/contexts";
import { useMessages } from "@/data/hooks/messages";
import type { MessageEntry } from "@/data/queue/overlay";

import { QueryFallback } from "../error/queryFallback";
import { Button } from "../ui/button";
import { EmptyState } from "../ui/emptyState";
import { List } from "../ui/list";
import { MessageBubble } from "./messageBubble";

const SCROLL_POSITION = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

/** The ids of messages that were unread when shown. They keep their mark for the rest of the visit. */
const useNewMessageIds = (messages: MessageEntry[]) => {
  const [newIds, setNewIds] = useState<string[]>([]);
  const addedIds = messages
    .filter(({ id, isUnread }) => isUnread && !newIds.includes(id))
    .map(({ id }) => id);
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);
  return newIds;
};

/** Leads from the partner's request to the thread in which it can be answered. */
const AnswerHintButton = ({ message }: { message: MessageEntry }) => {
  const navigation = useNavigation();
  const { me, gifts } = useHome();
  const gift = gifts.find(({ id, status }) => id === message.giftId && status === "wrapped");
  if (message.kind !== "hintRequest" || gift?.giverId !== me.id) return null;
  return (
    <Button
      variant="outline"
      label="Give a hint"
      onPress={() => navigation.navigate("Hints", { giftId: gift.id })}
    />
  );
};

/** A conversation, newest at the bottom: all messages, or the hint thread of `giftId`. */
export const MessageList = ({
  giftId,
  emptyMessage,
}: {
  giftId?: string;
  emptyMessage: string;
}) => {
  const { items, error, refetch, loadMore } = useMessages(giftId);
  const newIds = useNewMessageIds(items ?? []);

  if (!items) return <QueryFallback error={error} refetch={refetch} className="px-4" />;
  if (items.length === 0) return <EmptyState message={emptyMessage} />;

  const latestHint = items.find((message) => message.giftId);
  return (
    <List
      tabIndex={0}
      data={[...items].reverse()}
      keyExtractor={(message) => message.id}
      getItemType={(message) => message.kind}
      maintainVisibleContentPosition={SCROLL_POSITION}
      keyboardShouldPersistTaps="handled"
      onStartReached={loadMore}
      renderItem={({ item }) => (
        <View className="px-4 pb-2">
          <MessageBubble message={item} isNew={newIds.includes(item.id)}>
            {!giftId && item === latestHint && <AnswerHintButton message={item} />}
          </MessageBubble>
        </View>
      )}
    />
  );
};
