import { min } from "date-fns/min";

import { getDateAtOffset } from "../calendar/dates";
import { getUtcOffsetMinutes } from "../calendar/zones";
import type { RouteBody } from "../contract/routes";
import type { CheckInRecord, GoalWithWeeks, UserRecord } from "../records";
import { requireCheckInWeek } from "./checkInWeek";
import { resolveCheckInTimes } from "./clientTime";
import { type CoupleUpdate, notifyPartner } from "./coupleState";
import { completeGoal } from "./goalLifecycle";
import { adjustWeekCount } from "./weekProgress";

export const addCheckIn = (
  update: CoupleUpdate,
  owner: UserRecord,
  { goal, input }: { goal: GoalWithWeeks; input: RouteBody<"createCheckIn"> },
) => {
  const { at, capturedAt } = resolveCheckInTimes(input, update.now);
  const utcOffsetMinutes = getUtcOffsetMinutes(at, input.timezone ?? owner.timezone);
  const localDate = getDateAtOffset(at, utcOffsetMinutes);
  const week = requireCheckInWeek(goal, { at, localDate });

  Object.assign(week, adjustWeekCount(week, localDate, 1));
  if (week.status === "met" && goal.status === "abandoned") {
    // Settlement closes only the weeks of active goals.
    week.closedAt ??= goal.endedAt;
    if (goal.abandonReason === "noWeekMet") completeGoal(update, goal);
  }

  const { id: coupleId, pairedAt } = update.couple;
  // `pairedAt` is later than `now` if the server's clock has been set back since the pairing.
  const isShared =
    goal.coupleId === coupleId && pairedAt !== null && capturedAt >= min([pairedAt, update.now]);
  const checkIn: CheckInRecord = {
    id: input.id,
    coupleId: isShared ? coupleId : null,
    userId: owner.id,
    goalId: goal.id,
    at,
    capturedAt,
    localDate,
    utcOffsetMinutes,
    weekIndex: week.weekIndex,
    note: input.note ?? null,
    photoKey: null,
    isDeleted: false,
  };
  update.newCheckIns.push(checkIn);
  if (isShared) {
    notifyPartner(update, owner.id, {
      kind: "checkIn",
      checkInId: checkIn.id,
      count: week.count,
      target: week.target,
    });
  }
  return checkIn;
};

export const subtractCheckIn = (goal: GoalWithWeeks, checkIn: CheckInRecord) => {
  goal.weeks = goal.weeks.map((week) =>
    week.weekIndex === checkIn.weekIndex ? adjustWeekCount(week, checkIn.localDate, -1) : week,
  );
};
