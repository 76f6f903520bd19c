import type { LocalDate } from "@bothways/core/calendar/dates";

import type { CheckInEntry } from "@/data/queue/overlay";

export type HistoryRow = { key: string } & (
  | { type: "month" | "day"; date: LocalDate }
  | { type: "checkIn"; checkIn: CheckInEntry }
);

/** Groups `checkIns`, which are newest first, under a heading for each month and each local date. */
export const buildHistoryRows = (checkIns: CheckInEntry[]) => {
  // Partners in different zones can be out of date order. The sort is stable, so each day keeps its order.
  const byDate = [...checkIns].sort(
    (left, right) =>
      Number(right.localDate > left.localDate) - Number(right.localDate < left.localDate),
  );
  const rows: HistoryRow[] = [];
  let previousDate = "";
  for (const checkIn of byDate) {
    const date = checkIn.localDate;
    const month = date.slice(0, 7);
    if (!previousDate.startsWith(month)) rows.push({ type: "month", key: month, date });
    if (date !== previousDate) rows.push({ type: "day", key: date, date });
    rows.push({ type: "checkIn", key: checkIn.id, checkIn });
    previousDate = date;
  }
  return rows;
};
