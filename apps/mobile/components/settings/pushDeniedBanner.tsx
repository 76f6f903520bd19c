import { useHome } from "@/data/contexts";
import { usePushRegistration } from "@/data/hooks/device";
import { usePartnerName } from "@/data/hooks/home";

import { PermissionBanner } from "./permissionBanner";

export const PushDeniedBanner = () => {
  const { me } = useHome();
  const partnerName = usePartnerName();
  if (usePushRegistration()?.status !== "denied" || !me.notificationsEnabled) return null;
  return (
    <PermissionBanner
      icon="bell-off"
      message={`Notifications are off, so ${partnerName}'s messages won't reach your lock screen.`}
    />
  );
};
