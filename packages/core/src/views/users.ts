import { getUtcOffsetMinutes } from "../calendar/zones";
import type { Partner, User } from "../contract/users";
import type { UserRecord } from "../records";
import { getNextHintTime } from "../rules/messages";
import { formatInstant } from "./viewContext";

const toProfileView = (user: UserRecord) => ({
  id: user.id,
  displayName: user.displayName,
  coupleId: user.coupleId,
  hue: user.hue,
  timezone: user.timezone,
  createdAt: user.createdAt.toISOString(),
});

export const toPartnerView = (partner: UserRecord, now: Date): Partner => ({
  ...toProfileView(partner),
  utcOffsetMinutes: getUtcOffsetMinutes(now, partner.timezone),
});

export const toUserView = (user: UserRecord, now: Date): User => ({
  ...toProfileView(user),
  email: user.email,
  pushToken: user.pushToken,
  notificationsEnabled: user.notificationsEnabled,
  mutedNoticeKinds: user.mutedNoticeKinds,
  discreetNotices: user.discreetNotices,
  reminder: user.reminder,
  quietHours: user.quietHours,
  nextHintAt: formatInstant(getNextHintTime(user, now)),
});
