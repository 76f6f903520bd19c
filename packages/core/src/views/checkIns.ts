import type { CheckIn } from "../contract/checkIns";
import type { CheckInRecord, GoalRecord } from "../records";
import { getMediaUrls, type ViewContext } from "./viewContext";

export type CheckInDetails = {
  checkIn: CheckInRecord;
  goal: Pick<GoalRecord, "title" | "emoji">;
  isCheered: boolean;
};

export const toCheckInView = (
  { checkIn, goal, isCheered }: CheckInDetails,
  context: ViewContext,
): CheckIn => {
  const { mediaUrl, thumbnailUrl } = getMediaUrls(context, checkIn.photoKey);
  return {
    id: checkIn.id,
    goalId: checkIn.goalId,
    goalTitle: goal.title,
    goalEmoji: goal.emoji,
    userId: checkIn.userId,
    at: checkIn.at.toISOString(),
    capturedAt: checkIn.capturedAt.toISOString(),
    localDate: checkIn.localDate,
    utcOffsetMinutes: checkIn.utcOffsetMinutes,
    weekIndex: checkIn.weekIndex,
    note: checkIn.note,
    photoKey: checkIn.photoKey,
    photoUrl: mediaUrl,
    thumbnailUrl,
    isCheered,
  };
};
