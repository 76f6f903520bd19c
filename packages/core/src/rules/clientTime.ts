import { addMinutes } from "date-fns/addMinutes";
import { subHours } from "date-fns/subHours";

import { ApiError, ERRORS } from "../errors";
import { MAX_BACKDATE_HOURS, MAX_CLOCK_SKEW_MINUTES } from "../limits";

const createTimeError = (code: "timeInFuture" | "timeTooOld", field: string) =>
  new ApiError(code, { fields: { [field]: ERRORS[code].message } });

/** Clamps a client's `time` to `latest` when clock skew explains the excess, and refuses it otherwise. */
export const clampClientTime = (field: string, time: Date, latest: Date) => {
  if (time <= latest) return time;
  if (time <= addMinutes(latest, MAX_CLOCK_SKEW_MINUTES)) return latest;
  throw createTimeError("timeInFuture", field);
};

export const getEarliestCheckInTime = (capturedAt: Date) =>
  subHours(capturedAt, MAX_BACKDATE_HOURS);

/** Backdating is measured from `capturedAt`, so a check-in may stay queued for any length of time. */
export const resolveCheckInTimes = (
  times: { at?: Date | null; capturedAt?: Date | null },
  now: Date,
) => {
  const capturedAt = clampClientTime("capturedAt", times.capturedAt ?? now, now);
  const at = clampClientTime("at", times.at ?? capturedAt, capturedAt);
  if (at < getEarliestCheckInTime(capturedAt)) throw createTimeError("timeTooOld", "at");
  return { at, capturedAt };
};
