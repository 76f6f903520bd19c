import { getTimeAtOffset } from "@bothways/core/calendar/dates";
import type { MessageKind } from "@bothways/core/contract/messages";
import { formatCount, formatGoalTitle } from "@bothways/core/text/phrases";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { html, renderPage } from "../lib/html";
import { type ExportData, getAuthorName } from "./records";

type Entry = {
  authorId: string;
  title: string;
  caption: string;
  text?: string | null;
  imagePath?: string | null;
};

const MESSAGE_TITLES: Record<MessageKind, string> = {
  nudge: "Nudge",
  cheer: "Cheer",
  drawing: "Drawing",
  picture: "Picture",
  hintRequest: "Asked for a hint",
  hintAnswer: "Hint",
};

const formatDate = (date: string) => format(parseISO(date), "d MMMM yyyy");

const listSections = ({
  goals,
  gifts,
  checkIns,
  messages,
}: ExportData): Record<string, Entry[]> => ({
  Goals: goals.map((goal) => ({
    authorId: goal.ownerId,
    title: formatGoalTitle(goal),
    caption: `from ${formatDate(goal.startDate)}`,
    text: `${goal.weeks.filter((week) => week.status === "met").length} of ${formatCount(goal.lengthWeeks, "week")} met`,
  })),
  Gifts: gifts.map((gift) => ({
    authorId: gift.giverId,
    title: `A ${gift.type}`,
    caption: gift.status === "opened" ? "opened" : "not opened",
    text: gift.text,
    imagePath: gift.mediaUrl,
  })),
  "Check-ins": checkIns.map((checkIn) => ({
    authorId: checkIn.userId,
    title: formatGoalTitle({ emoji: checkIn.goalEmoji, title: checkIn.goalTitle }),
    caption: `${formatDate(checkIn.localDate)}, ${getTimeAtOffset(new Date(checkIn.at), checkIn.utcOffsetMinutes)}`,
    text: checkIn.note,
    imagePath: checkIn.photoUrl,
  })),
  Messages: messages.map((message) => ({
    authorId: message.fromId,
    title: MESSAGE_TITLES[message.kind],
    caption: formatDate(message.localDate),
    text: message.text,
    imagePath: message.mediaUrl,
  })),
});

const renderEntry = (data: ExportData, { authorId, title, caption, text, imagePath }: Entry) =>
  html`<article>
    <strong dir="auto">${title}</strong>
    <p class="muted"><bdi>${getAuthorName(data, authorId)}</bdi> · ${caption}</p>
    ${text && html`<p class="user-text" dir="auto">${text}</p>`}
    ${imagePath && html`<a href="${imagePath}"><img src="${imagePath}" alt="${title}" loading="lazy" /></a>`}
  </article>`;

/** Renders the page that browses the archive offline. */
export const renderExportPage = (data: ExportData) => {
  const sections = Object.entries(listSections(data)).filter(([, entries]) => entries.length > 0);
  const links = sections.map(
    ([name, entries]) => html`<a class="button" href="#${name}">${name} (${entries.length})</a>`,
  );
  const bodies = sections.map(
    ([name, entries]) =>
      html`<h2 id="${name}">${name}</h2>
        ${entries.map((entry) => renderEntry(data, entry))}`,
  );
  return renderPage({
    title: "Your Bothways story",
    content: html`<nav>${links}</nav>
      ${bodies}`,
  });
};
