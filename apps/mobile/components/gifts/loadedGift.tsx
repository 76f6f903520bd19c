import type { ReadableGift } from "@bothways/core/contract/gifts";
import type { ReactNode } from "react";

import { useGift } from "@/data/hooks/gifts";

import { QueryFallback } from "../error/queryFallback";
import { Screen } from "../ui/screen";

/** Renders a screen about a gift once its content is available. */
export const LoadedGift = ({
  giftId,
  children,
}: {
  giftId: string;
  children: (gift: ReadableGift) => ReactNode;
}) => {
  const { gift, error, refetch } = useGift(giftId);
  if (gift && gift.type !== "wrapped") return children(gift);
  return (
    <Screen>
      <QueryFallback error={error} refetch={refetch} />
    </Screen>
  );
};
