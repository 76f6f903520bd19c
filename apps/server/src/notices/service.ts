import { getInstant } from "@bothways/core/calendar/zones";
import type { UserRecord } from "@bothways/core/records";
import type { NoticeEvent } from "@bothways/core/rules/noticeEvent";
import { getQuietHoursEnd } from "@bothways/core/rules/quietHours";
import { getPartnerName } from "@bothways/core/text/phrases";
import { UserEntity } from "@bothways/db/entities/accounts";
import { Not } from "typeorm";

import type { ServerContext } from "../context";
import type { JobPayloads } from "../jobs/queue";
import { buildNotice } from "./buildNotice";
import { holdNotices } from "./heldNotices";
import { buildDigest, DISCREET_TEXT } from "./wording";

const isDeliverable = (event: NoticeEvent, recipient: UserRecord) =>
  event.coupleId === recipient.coupleId &&
  !recipient.mutedNoticeKinds.some((kind) => kind === event.kind);

/** True for a reminder that its recipient set inside their quiet hours. One that is merely late is held. */
const isExemptFromQuietHours = (event: NoticeEvent, recipient: UserRecord) => {
  const { reminder, timezone } = recipient;
  if (event.kind !== "reminder" || !reminder) return false;
  const dueAt = getInstant({ date: event.date, time: reminder.time, timezone });
  return getQuietHoursEnd(recipient, dueAt) !== null;
};

/** Sends queued events as one notice. The pairing and the recipient's settings are checked as of now. */
export const sendNotice = async (
  context: ServerContext,
  job: JobPayloads["sendNotice"] & { deliveryId: string },
) => {
  const {
    clock,
    database: { manager },
    pushSender,
  } = context;
  if (!pushSender) return;
  const recipient = await manager.findOneBy(UserEntity, {
    id: job.recipientId,
    notificationsEnabled: true,
  });
  if (!recipient?.pushToken || !recipient.coupleId) return;

  const now = clock.now();
  const events = job.events.filter((event) => isDeliverable(event, recipient));
  const isQuiet = getQuietHoursEnd(recipient, now) !== null;
  if (isQuiet && !events.every((event) => isExemptFromQuietHours(event, recipient))) {
    await holdNotices(context, recipient.id, events);
    return;
  }

  const partner = await manager.findOneBy(UserEntity, {
    coupleId: recipient.coupleId,
    id: Not(recipient.id),
  });
  const scope = { manager, now, recipient, partnerName: getPartnerName(partner) };
  const notices = (await Promise.all(events.map((event) => buildNotice(scope, event)))).filter(
    (notice) => notice !== null,
  );
  const notice = notices.length > 1 ? buildDigest(notices) : notices[0];
  if (!notice) return;

  await pushSender.sendNotice({
    deliveryId: job.deliveryId,
    pushToken: recipient.pushToken,
    notice: recipient.discreetNotices ? { ...notice, ...DISCREET_TEXT } : notice,
  });
};
