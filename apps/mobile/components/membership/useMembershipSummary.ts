import { format } from "date-fns/format";

import { useHome } from "@/data/contexts";
import { useHwithMembershipship, usePerson } from "@/data/hooks/home";

/** Says who pays and until when. */
export const useMembershipSummary = () => {
  const { couple } = useHome();
  const owner = usePerson(couple?.membershipOwnerId);
  const hwithMembershipship = useHwithMembershipship();
  if (!couple?.membershipExpiresAt) return "No membership";

  const date = format(couple.membershipExpiresAt, "d MMMM yyyy");
  return hwithMembershipship
    ? `${owner.isMe ? "You pay" : `${owner.name} pays`}, until ${date}`
    : `Ended on ${date}`;
};
