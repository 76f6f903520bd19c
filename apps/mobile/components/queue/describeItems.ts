import { formatCount } from "@bothways/core/text/phrases";

import type { QueueItem } from "@/data/queue/item";

export const getItemNoun = (item: QueueItem) => {
  if (item.type === "message") return "message";
  return item.isStored ? "photo" : "check-in";
};

/** Returns a phrase such as "1 check-in and 2 messages". */
export const describeItems = (items: QueueItem[]) => {
  const nouns = items.map(getItemNoun);
  return [...new Set(nouns)]
    .map((noun) => formatCount(nouns.filter((other) => other === noun).length, noun))
    .join(" and ");
};
