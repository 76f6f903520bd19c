import { useMutation } from "@tanstack/react-query";

import { getQueryKey } from "../cache/queryKeys";
import { useAccount, useHome } from "../contexts";
import { useApiQuery } from "./api";

/** An unopened gift is in the home data, so it shows at once and offline. */
export const useGift = (id: string) => {
  const unopenedGift = useHome().gifts.find((gift) => gift.id === id);
  const { data, error, refetch } = useApiQuery("getGift", { params: { id } });
  return { gift: unopenedGift ?? data, error, refetch };
};

/** Returns a function that records that a gift's content has been shown. If it fails, the reveal comes back. */
export const useMarkGiftOpened = () => {
  const { api, cache } = useAccount();
  return useMutation({
    mutationFn: async (id: string) => {
      const gift = await api.request("openGift", { params: { id } });
      cache.scheduleRefresh(["gifts"]);
      cache.queryClient.setQueryData(getQueryKey("getGift", { params: { id } }), gift);
      cache.updateHome((home) => ({
        ...home,
        gifts: home.gifts.filter((other) => other.id !== id),
      }));
    },
  }).mutate;
};
