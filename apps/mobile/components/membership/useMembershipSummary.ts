import { format } from "date-fns/format";

import { useHome } from "@/data/contexts";
import { useHasMembership, usePerson } from "@/data/hooks/home";

/** Says who pays and until when. */
export const useMembershipSummary = () => {
  const { couple } = useHome();
  const owner = usePerson(couple?.membershipOwnerId);
  const hasMembership = useHasMembership();
  if (!couple?.membershipExpiresAt) return "No membership";

  const date = format(couple.membershipExpiresAt, "d MMMM yyyy");
  return hasMembership
    ? `${owner.isMe ? "You pay" : `${owner.name} pays`}, until ${date}`
    : `Ended on ${date}`;
};
