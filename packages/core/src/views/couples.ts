import type { Couple } from "../contract/couples";
import { routes } from "../contract/routes";
import type { CoupleState } from "../rules/coupleState";
import { isMembershipActive } from "../rules/membership";
import { formatInstant, type ViewContext } from "./viewContext";

export const toCoupleView = (
  { couple, members }: Pick<CoupleState, "couple" | "members">,
  context: ViewContext,
): Couple => ({
  id: couple.id,
  memberIds: members.map((member) => member.id),
  inviterId: couple.inviterId,
  inviteCode: couple.inviteCode,
  inviteUrl: `${context.publicUrl}${routes.showInvitePage.path}?code=${couple.inviteCode}`,
  inviteExpiresAt: couple.inviteExpiresAt.toISOString(),
  membershipActive: isMembershipActive(couple.membershipExpiresAt, context.now),
  membershipOwnerId: couple.membershipOwnerId,
  membershipExpiresAt: formatInstant(couple.membershipExpiresAt),
});
