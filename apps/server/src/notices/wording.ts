import { countRemainingDays, type LocalDate } from "@bothways/core/calendar/dates";
import type { MessageKind } from "@bothways/core/contract/messages";
import type { Notice } from "@bothways/core/contract/notices";
import type { WeekRecord } from "@bothways/core/records";
import { splitGraphemes } from "@bothways/core/text/graphemes";

// A lock screen shows about this much, and push services limit a payload to 4 KB.
const MAX_BODY_CODE_UNITS = 320;
const MAX_DIGEST_LINES = 3;
const NUMBER_WORDS = ["Zero", "One", "Two", "Three", "Four", "Five", "Six", "Seven"];

export const DISCREET_TEXT = { title: "Bothways", body: "Something new is waiting for you." };

/** The body of a notice about a message that has no text. */
export const DEFAULT_MESSAGE_BODIES: Record<MessageKind, string> = {
  nudge: "A gentle push for your goal.",
  cheer: "A cheer for showing up.",
  drawing: "Tap to see it.",
  picture: "Tap to see it.",
  hintRequest: "Give a little away about your gift.",
  hintAnswer: "Tap to read it.",
};

export const truncateBody = (body: string) => {
  let truncated = "";
  for (const grapheme of splitGraphemes(body)) {
    if (truncated.length + grapheme.length > MAX_BODY_CODE_UNITS) return `${truncated}…`;
    truncated += grapheme;
  }
  return body;
};

export const describeProgress = ({ count, target }: Pick<WeekRecord, "count" | "target">) =>
  count === target ? `${count} of ${target}, week met!` : `${count} of ${target} this week`;

export const describeRemainingWork = ({ count, target }: WeekRecord, today: LocalDate) => {
  const dayCount = countRemainingDays(today);
  const days =
    dayCount === 1
      ? "and today is the last day"
      : `${NUMBER_WORDS[dayCount]?.toLowerCase()} days left`;
  return `${NUMBER_WORDS[target - count]} to go, ${days}`;
};

export const buildDigest = (notices: Notice[]): Notice => {
  const titles = [...new Set(notices.map((notice) => notice.title))];
  const lines =
    titles.length > MAX_DIGEST_LINES
      ? [...titles.slice(0, MAX_DIGEST_LINES), `And ${titles.length - MAX_DIGEST_LINES} more`]
      : titles;
  return {
    kind: "digest",
    title: "While your phone was quiet",
    body: lines.join("\n"),
    target: { screen: "us" },
  };
};
