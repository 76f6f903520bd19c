import { addCalendarWeeks, getNextMonday, getWeekStart } from "@bothways/core/calendar/dates";
import { MAX_START_DELAY_WEEKS } from "@bothways/core/limits";
import { useState } from "react";
import { View } from "react-native";

import { useToday } from "@/data/hooks/time";
import { formatDate } from "@/lib/formatDates";

import { Field } from "../form/field";
import { DateTimeInput } from "../ui/dateTimeInput";
import { OptionCard } from "../ui/optionCard";
import { Text } from "../ui/text";
import { describeRemainingDays } from "./wording";

type StartFieldProps = {
  /** `"today"`, `"nextMonday"` or a Monday's date. */
  value: string;
  onChange: (start: string) => void;
};

export const StartField = ({ value, onChange }: StartFieldProps) => {
  const today = useToday();
  const nextMonday = getNextMonday(today);
  const isLater = value !== "today" && value !== "nextMonday";
  // The picker shows the day that was picked; the goal starts on that week's Monday.
  const [pickedDate, setPickedDate] = useState(isLater ? value : addCalendarWeeks(nextMonday, 1));

  const pickDate = (date: string) => {
    setPickedDate(date);
    onChange(getWeekStart(date));
  };

  return (
    <Field label="Start">
      <View role="radiogroup" aria-label="Start" className="gap-2">
        <OptionCard
          title="Next Monday"
          description={`${formatDate(nextMonday)}, with a full week`}
          isSelected={value === "nextMonday"}
          onSelect={() => onChange("nextMonday")}
        />
        <OptionCard
          title="Today"
          description={
            today === getWeekStart(today)
              ? "With a full week"
              : `This week has ${describeRemainingDays(today)}`
          }
          isSelected={value === "today"}
          onSelect={() => onChange("today")}
        />
        <OptionCard
          title="A later week"
          description={isLater ? `Monday ${formatDate(value)}` : "Pick a date"}
          isSelected={isLater}
          onSelect={() => pickDate(pickedDate)}
        />
      </View>
      {isLater && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text>In the week of</Text>
          <DateTimeInput
            label="Start date"
            mode="date"
            value={pickedDate}
            minDate={nextMonday}
            maxDate={addCalendarWeeks(today, MAX_START_DELAY_WEEKS)}
            onChange={pickDate}
          />
        </View>
      )}
    </Field>
  );
};
