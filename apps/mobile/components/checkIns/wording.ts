import { getTimeAtOffset } from "@bothways/core/calendar/dates";
import { formatGoalTitle } from "@bothways/core/text/phrases";

import type { CheckInEntry } from "@/data/queue/overlay";

/** The time of day where the check-in was made. */
export const formatCheckInTime = ({ at, utcOffsetMinutes }: CheckInEntry) =>
  getTimeAtOffset(new Date(at), utcOffsetMinutes);

export const formatCheckInTitle = ({ goalEmoji, goalTitle }: CheckInEntry) =>
  formatGoalTitle({ emoji: goalEmoji, title: goalTitle });
