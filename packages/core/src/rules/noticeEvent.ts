import type { LocalDate } from "../calendar/dates";
import type { MessageKind } from "../contract/messages";

/** What happened. It holds no user text: the notice is worded from the records when it is sent. */
export type NoticeSubject =
  | { kind: "checkIn"; checkInId: string; count: number; target: number }
  | { kind: "liveSession"; liveSessionId: string }
  | { kind: MessageKind; messageId: string }
  | { kind: "partnerJoined" }
  | { kind: "giftNeeded"; goalId: string }
  | { kind: "giftUnlocked"; giftId: string; goalId: string }
  | { kind: "recapReady"; weekStart: LocalDate }
  | { kind: "reminder"; goalId: string; date: LocalDate };

export type NoticeEvent = NoticeSubject & { recipientId: string; coupleId: string };
