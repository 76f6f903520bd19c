import { addCalendarDays } from "@bothways/core/calendar/dates";
import { addMinutes } from "date-fns/addMinutes";
import { clamp } from "date-fns/clamp";
import { endOfDay } from "date-fns/endOfDay";
import { startOfDay } from "date-fns/startOfDay";
import { View } from "react-native";

import type { CheckInDraft } from "@/data/checkInDraft";
import { useNow } from "@/data/hooks/time";
import { formatDeviceTime, getDeviceDate } from "@/lib/formatDates";

import { Field } from "../form/field";
import { DateTimeInput } from "../ui/dateTimeInput";
import { SegmentedControl } from "../ui/segmentedControl";
import { Text } from "../ui/text";

const NOW = "now";
const EVENING_TIME = "20:00";

type WhenFieldProps = {
  value: CheckInDraft["backdatedTo"];
  onChange: (value: CheckInDraft["backdatedTo"]) => void;
};

const shiftTimeOfDay = (now: Date, minutes: number) =>
  formatDeviceTime(clamp(addMinutes(now, minutes), { start: startOfDay(now), end: endOfDay(now) }));

/** Suggests a time on `date` that is in the past and within the 24 hours that a check-in can go back. */
const suggestTime = (date: string, now: Date) => {
  if (date === getDeviceDate(now)) return shiftTimeOfDay(now, -60);
  const earliestTime = shiftTimeOfDay(now, 30);
  return earliestTime > EVENING_TIME ? earliestTime : EVENING_TIME;
};

export const suggestYesterday = (now: Date) => {
  const date = addCalendarDays(getDeviceDate(now), -1);
  return { date, time: suggestTime(date, now) };
};

export const WhenField = ({ value, onChange }: WhenFieldProps) => {
  const now = useNow();
  const today = getDeviceDate(now);
  const options = [
    { value: NOW, label: "Now" },
    { value: today, label: "Earlier today" },
    { value: addCalendarDays(today, -1), label: "Yesterday" },
  ];

  return (
    <Field label="When">
      <SegmentedControl
        label="When"
        options={options}
        value={value?.date ?? NOW}
        onChange={(date) => onChange(date === NOW ? null : { date, time: suggestTime(date, now) })}
      />
      {value && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="description">Up to 24 hours ago</Text>
          <DateTimeInput
            label="Time"
            mode="time"
            value={value.time}
            onChange={(time) => onChange({ ...value, time })}
          />
        </View>
      )}
    </Field>
  );
};
