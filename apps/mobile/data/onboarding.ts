import type { Home } from "@bothways/core/contract/home";
import { z } from "zod";

/** The steps of the first run that leave no trace in the server's records. */
export const onboardingSchema = z.object({
  /** The couple whose invite screen the user has continued past. */
  invitedCoupleId: z.string().nullable().default(null),
  firstGoal: z.enum(["notStarted", "started", "finished"]).default("notStarted"),
});
type Onboarding = z.infer<typeof onboardingSchema>;

/** Chooses the root screen from the records, so someone who quits midway resumes where they were. */
export const getRootScreen = (home: Home, { invitedCoupleId, firstGoal }: Onboarding) => {
  const { me, partner, couple, goals, gifts, lastEndedGoal, hasHistory } = home;
  if (me.displayName === null) return "Name";
  if (!couple) return "CoupleSetup";

  const hasGoal = goals.some((goal) => goal.ownerId === me.id);
  if (!partner && !hasGoal && !hasHistory && invitedCoupleId !== couple.id) return "Invite";
  if (couple.membershipExpiresAt === null && goals.length === 0) return "Paywall";

  const hasWrappedGift = gifts.some((gift) => gift.giverId === me.id);
  if (!couple.membershipActive || firstGoal === "finished" || hasWrappedGift) return "Home";
  if (!hasGoal) return lastEndedGoal ? "Home" : "FirstGoal";
  return firstGoal === "started" || !hasHistory ? "FirstGift" : "Home";
};
