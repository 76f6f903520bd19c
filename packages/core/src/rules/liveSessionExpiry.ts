import { addHours } from "date-fns/addHours";

import { LIVE_SESSION_LIFETIME_HOURS } from "../limits";

export const getLiveSessionExpiry = (session: { startedAt: Date | string }): Date =>
  addHours(session.startedAt, LIVE_SESSION_LIFETIME_HOURS);
