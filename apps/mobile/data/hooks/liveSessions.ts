import type { Goal } from "@bothways/core/contract/goals";
import { getLiveSessionExpiry } from "@bothways/core/rules/liveSessionExpiry";

import { useStore } from "@/lib/stores/useStore";

import { useAccount, useHome } from "../contexts";
import { useNow } from "./time";

/** The running session on `goal`: this phone's own timer, or the server's. */
export const useLiveSession = (goal: Goal) => {
  const { localSession, endedIds } = useStore(useAccount().liveTimer);
  const { liveSessions } = useHome();
  const now = useNow();
  return [...(localSession ? [localSession] : []), ...liveSessions].find(
    (session) =>
      session.goalId === goal.id &&
      !endedIds.includes(session.id) &&
      getLiveSessionExpiry(session) > now,
  );
};
