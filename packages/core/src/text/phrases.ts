// Wording that both the app and the server's notices and export use.
import type { MessageKind } from "../contract/messages";

export const formatCount = (count: number, noun: string) =>
  `${count} ${noun}${count === 1 ? "" : "s"}`;

export const formatGoalTitle = ({ emoji, title }: { emoji: string | null; title: string }) =>
  emoji ? `${emoji} ${title}` : title;

export const getPartnerName = (partner: { displayName: string | null } | null | undefined) =>
  partner?.displayName ?? "Your partner";

/** What the sender did, as the rest of a sentence that begins with their name. */
export const MESSAGE_PHRASES: Record<MessageKind, string> = {
  nudge: "nudged you",
  cheer: "cheered you on",
  drawing: "drew you something",
  picture: "sent you a picture",
  hintRequest: "asked for a hint",
  hintAnswer: "gave you a hint",
};
