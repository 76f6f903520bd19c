import { useAccount } from "@/data/contexts";
import { useStore } from "@/lib/stores/useStore";

import { Card } from "../ui/card";
import { Text } from "../ui/text";
import { getItemNoun } from "./describeItems";
import { QueueStatus } from "./queueStatus";

/** The oldest refused item. The next one takes its place once this one is dealt with. */
export const RefusedItemCard = () => {
  const item = useStore(useAccount().queue).find(({ refusal }) => refusal);
  if (!item) return null;

  const text = item.type === "checkIn" ? item.note : item.text;
  return (
    <Card className="gap-2">
      <Text variant="heading">A {getItemNoun(item)} wasn't sent</Text>
      {text !== null && (
        <Text variant="description" numberOfLines={2}>
          {text}
        </Text>
      )}
      <QueueStatus item={item} />
    </Card>
  );
};
