import { addCalendarDays } from "../calendar/dates";
import { getInstant, getLocalDate } from "../calendar/zones";
import type { UserRecord } from "../records";

/** Returns the end of the quiet period that contains `now`, or null outside quiet hours. */
export const getQuietHoursEnd = (
  { quietHours, timezone }: Pick<UserRecord, "quietHours" | "timezone">,
  now: Date,
) => {
  if (!quietHours) return null;
  const { startTime, endTime } = quietHours;
  const today = getLocalDate(now, timezone);

  for (const startDate of [addCalendarDays(today, -1), today]) {
    const endDate = endTime < startTime ? addCalendarDays(startDate, 1) : startDate;
    const startsAt = getInstant({ date: startDate, time: startTime, timezone });
    const endsAt = getInstant({ date: endDate, time: endTime, timezone });
    if (startsAt <= now && now < endsAt) return endsAt;
  }
  return null;
};
