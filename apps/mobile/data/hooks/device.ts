// These queries refetch with everything else on foreground and on reconnect, which is when a time zone,
// a push token or a store receipt may have changed.
import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { getDeviceTimezone } from "@/lib/formatDates";
import type { PushRegistration } from "@/lib/push";
import { useStore } from "@/lib/stores/useStore";

import { useAccount, useHome, useServices } from "../contexts";
import { useClientConfig } from "./api";
import { useStoreStatus } from "./membership";
import { useUpdateProfile } from "./profile";

/** Undefined until the user is in a couple: the permission prompt waits until notices have a sender. */
export const usePushRegistration = (): PushRegistration | undefined => {
  const { push } = useServices();
  const { couple } = useHome();
  const config = useClientConfig().data;
  const { data } = useQuery({
    queryKey: ["pushRegistration"],
    queryFn: push && couple ? () => push.register() : skipToken,
    staleTime: Infinity,
  });
  return !push || config?.pushAvailable === false ? { status: "unavailable" } : data;
};

/** Tells the server this phone's time zone and push token, and any renewal that the store has made. */
export const useDeviceSync = () => {
  const { api, liveTimer, purchases, queue } = useAccount();
  const { me, couple } = useHome();
  const updateProfile = useUpdateProfile();
  const registration = usePushRegistration();
  const pushToken = registration?.status === "registered" ? registration.token : undefined;
  const isPayer = useStore(purchases).hasSentReceipt || couple?.membershipOwnerId === me.id;
  const receipt = useStoreStatus()?.receipt;

  useQuery({
    queryKey: ["deviceSync", pushToken],
    queryFn: async () => {
      const timezone = getDeviceTimezone();
      if (timezone !== me.timezone || (pushToken && pushToken !== me.pushToken))
        await updateProfile({ timezone, pushToken });
      return null;
    },
  });

  useQuery({
    queryKey: ["receiptSync", receipt],
    // Only a payer's renewals are sent unasked, so another account on this phone cannot claim them.
    queryFn:
      receipt && isPayer ? () => api.request("confirmPurchase", { body: { receipt } }) : skipToken,
  });

  // Whatever was answered with 402 waits for this.
  const membershipExpiresAt = couple?.membershipExpiresAt;
  useEffect(() => {
    if (!membershipExpiresAt) return;
    queue.resume();
    liveTimer.retryEndedSessions();
  }, [liveTimer, membershipExpiresAt, queue]);
};
