import type { Reminder } from "@bothways/core/contract/users";
import { Pressable, View } from "react-native";

import { mergeClassNames } from "@/lib/styles";
import { WEEKDAY_NAMES } from "@/lib/weekdays";

import { DateTimeInput } from "../ui/dateTimeInput";
import { Row, RowGroup, SwitchRow } from "../ui/rows";
import { Text } from "../ui/text";

const DEFAULT_REMINDER: Reminder = { weekdays: [0, 1, 2, 3, 4, 5, 6], time: "18:00" };

const WeekdayToggles = ({
  weekdays,
  onChange,
}: {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}) => (
  <View role="group" aria-label="Reminder days" className="flex-row px-3.5 py-3">
    {WEEKDAY_NAMES.map((name, weekday) => {
      const isChecked = weekdays.includes(weekday);
      return (
        <Pressable
          key={name}
          role="checkbox"
          aria-label={name}
          aria-checked={isChecked}
          onPress={() =>
            onChange(
              isChecked ? weekdays.filter((other) => other !== weekday) : [...weekdays, weekday],
            )
          }
          className="flex-1 px-0.5 active:opacity-60"
        >
          <View
            className={mergeClassNames(
              "min-h-11 items-center justify-center rounded-control",
              isChecked ? "bg-primary" : "bg-muted",
            )}
          >
            <Text
              variant="label"
              className={isChecked ? "text-primary-foreground" : "text-muted-foreground"}
            >
              {name.charAt(0)}
            </Text>
          </View>
        </Pressable>
      );
    })}
  </View>
);

export const ReminderSettings = ({
  reminder,
  onChange,
}: {
  reminder: Reminder | null;
  onChange: (reminder: Reminder | null) => void;
}) => (
  <RowGroup>
    <SwitchRow
      label="Remind me"
      description="Silent once today is done or the week is met."
      isOn={reminder !== null}
      onChange={(isOn) => onChange(isOn ? DEFAULT_REMINDER : null)}
    />
    {reminder && (
      <WeekdayToggles
        weekdays={reminder.weekdays}
        onChange={(weekdays) => onChange(weekdays.length > 0 ? { ...reminder, weekdays } : null)}
      />
    )}
    {reminder && (
      <Row label="At">
        <DateTimeInput
          label="Reminder time"
          mode="time"
          value={reminder.time}
          onChange={(time) => onChange({ ...reminder, time })}
        />
      </Row>
    )}
  </RowGroup>
);
