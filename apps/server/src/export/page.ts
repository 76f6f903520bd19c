import { getTimeAtOffset } from "@bothways/core/calendar/dates";
import { getLocalDate } from "@bothways/core/calendar/zones";
import type { MessageKind } from "@bothways/core/contract/messages";
import { splitGraphemes } from "@bothways/core/text/graphemes";
import { formatCount, formatGoalTitle } from "@bothways/core/text/phrases";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { html } from "../lib/html";
import { renderPage } from "../lib/htmlPage";
import { type ExportData, getAuthor } from "./records";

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

const STYLE = html`<style>
  nav {
    display: grid;
    grid-template-columns: 1fr 1fr;
    column-gap: 8px;
  }
  h2 {
    margin: 40px 0 8px;
    font-size: 18px;
    font-weight: 600;
  }
  h3 {
    font-size: 16px;
    font-weight: 600;
  }
  article {
    display: grid;
    grid-template-columns: 32px minmax(0, 1fr);
    gap: 12px;
    padding: 16px 0;
    border-top: 1px solid var(--border);
    break-inside: avoid;
  }
  img {
    display: block;
    max-width: 100%;
    max-height: 360px;
    margin-top: 8px;
    border-radius: 8px;
    background: #fff;
  }
  .avatar {
    height: 32px;
    border-radius: 50%;
    font-size: 14px;
    font-weight: 600;
    line-height: 32px;
    text-align: center;
  }
  .user-text {
    white-space: pre-wrap;
  }
</style>`;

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
    caption: goal.status === "draft" ? "not started" : `from ${formatDate(goal.startDate)}`,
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

const renderEntry = (data: ExportData, { authorId, title, caption, text, imagePath }: Entry) => {
  const { name, hue } = getAuthor(data, authorId);
  const [initial] = splitGraphemes(name);
  return html`<article>
    <div class="avatar" style="background: var(--${hue})" aria-hidden="true">${initial}</div>
    <div>
      <h3 dir="auto">${title}</h3>
      <small class="muted"><bdi>${name}</bdi> · ${caption}</small>
      ${text && html`<p class="user-text" dir="auto">${text}</p>`}
      ${imagePath && html`<a href="${imagePath}"><img src="${imagePath}" alt="${title}" loading="lazy" /></a>`}
    </div>
  </article>`;
};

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
  const exportDate = getLocalDate(new Date(data.exportedAt), data.me.timezone);
  return renderPage({
    title: "Your Bothways story",
    description:
      sections.length > 0 ? `Saved on ${formatDate(exportDate)}` : "There's nothing here yet.",
    style: STYLE,
    content: html`<nav>${links}</nav>
      ${bodies}`,
  });
};
