import { getTimeAtOffset } from "@bothways/core/calendar/dates";
import { stringify } from "csv-stringify/sync";

import { type ExportData, getAuthor } from "./records";

const COLUMNS = ["Date", "Time", "Name", "Goal", "Week", "Note", "Photo", "UTC time"];

/** The byte order mark makes Excel read UTF-8, and `escape_formulas` keeps a note such as `=1+1` as text. */
export const renderCheckInsCsv = (data: ExportData) =>
  stringify(
    data.checkIns.map((checkIn) => [
      checkIn.localDate,
      getTimeAtOffset(new Date(checkIn.at), checkIn.utcOffsetMinutes),
      getAuthor(data, checkIn.userId).name,
      checkIn.goalTitle,
      checkIn.weekIndex + 1,
      checkIn.note,
      checkIn.photoUrl,
      checkIn.at,
    ]),
    {
      header: true,
      columns: COLUMNS,
      bom: true,
      escape_formulas: true,
      quoted_string: true,
      record_delimiter: "windows",
    },
  );
