import { useIsCheered } from "@/data/hooks/checkIns";
import { usePartnerName, usePerson } from "@/data/hooks/home";
import type { CheckInEntry } from "@/data/queue/overlay";

import { useCheer } from "../messages/useCheer";
import { Badge } from "../ui/badge";
import { Button, IconButton } from "../ui/button";

export const CheerBadge = ({ checkIn }: { checkIn: CheckInEntry }) => {
  const { isMe } = usePerson(checkIn.userId);
  const partnerName = usePartnerName();
  return useIsCheered(checkIn) ? (
    <Badge icon="heart" label={`${isMe ? partnerName : "You"} cheered`} />
  ) : null;
};

/** Cheers one of the partner's check-ins, until it has been cheered. */
export const CheerButton = ({
  checkIn,
  isCompact = false,
}: {
  checkIn: CheckInEntry;
  isCompact?: boolean;
}) => {
  const sendCheer = useCheer(checkIn.id);
  const Control = isCompact ? IconButton : Button;
  return useIsCheered(checkIn) ? null : (
    <Control icon="heart" label="Cheer this check-in" onPress={sendCheer} />
  );
};
