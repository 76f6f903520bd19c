import { useServices } from "@/data/contexts";
import { usePartnerName } from "@/data/hooks/home";
import { useSendMessage } from "@/data/hooks/messages";
import { playTapHaptic } from "@/lib/haptics";

import { showToast } from "../ui/toast";

/** Returns a function that queues a message and confirms it, for screens that do not show the thread. */
export const useComposer = () => {
  const sendMessage = useSendMessage();
  const partnerName = usePartnerName();
  const { isOnline } = useServices();
  return async (message: Parameters<typeof sendMessage>[0]) => {
    await sendMessage(message);
    playTapHaptic();
    showToast(
      `Your ${message.kind} ${isOnline.getState() ? `is on its way to ${partnerName}` : "will send when you're back online"}`,
    );
  };
};
