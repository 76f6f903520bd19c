import { useNavigationState } from "@react-navigation/native";

import { useServices } from "@/data/contexts";
import { usePartnerName } from "@/data/hooks/home";
import { useSendMessage } from "@/data/hooks/messages";
import { playTapHaptic } from "@/lib/haptics";

import { showToast } from "../ui/toast";

/** Returns a function that queues a message and confirms it, unless the thread is there to show it. */
export const useComposer = () => {
  const sendMessage = useSendMessage();
  const partnerName = usePartnerName();
  const { isOnline } = useServices();
  const isThreadOpen = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === "Messages"),
  );
  return async (message: Parameters<typeof sendMessage>[0]) => {
    await sendMessage(message);
    playTapHaptic();
    if (isThreadOpen) return;
    showToast(
      `Your ${message.kind} ${isOnline.getState() ? `is on its way to ${partnerName}` : "will send when you're back online"}`,
    );
  };
};
