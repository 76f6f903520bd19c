import { synchronizeAccount } from "@/data/connection";
import { useAccount, useServices } from "@/data/contexts";
import { useStore } from "@/lib/stores/useStore";

import { Banner } from "../ui/banner";
import { IconButton } from "../ui/button";
import { describeItems } from "./describeItems";

export const ConnectionBanner = () => {
  const account = useAccount();
  const pendingItems = useStore(account.queue).filter((item) => !item.refusal);
  if (useStore(useServices().isOnline)) return null;

  const status =
    pendingItems.length > 0
      ? `${describeItems(pendingItems)} will send when you're back.`
      : "You can still check in.";
  return (
    <Banner icon="wifi-off" message={`Offline. ${status}`}>
      <IconButton
        variant="outline"
        icon="refresh-cw"
        label="Retry now"
        onPress={() => synchronizeAccount(account)}
        className="border-0 active:opacity-60"
      />
    </Banner>
  );
};
