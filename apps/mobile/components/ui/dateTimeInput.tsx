import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { Platform } from "react-native";

import { Button } from "./button";

export type DateTimeInputProps = {
  label: string;
  mode: "date" | "time";
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string;
  onChange: (value: string) => void;
  minDate?: string;
  maxDate?: string;
};

// A day with no clock change in any zone, on which every time exists.
const TIME_REFERENCE_DATE = "2001-01-10";

export const DateTimeInput = ({
  label,
  mode,
  value,
  onChange,
  minDate,
  maxDate,
}: DateTimeInputProps) => {
  const date = parseISO(mode === "date" ? value : `${TIME_REFERENCE_DATE}T${value}`);
  const pickerProps = {
    mode,
    value: date,
    minimumDate: minDate ? parseISO(minDate) : undefined,
    maximumDate: maxDate ? parseISO(maxDate) : undefined,
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(format(picked, mode === "date" ? "yyyy-MM-dd" : "HH:mm")),
  };
  if (Platform.OS === "ios")
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        locale="en-GB"
        accessibilityLabel={label}
      />
    );

  const text = mode === "date" ? format(date, "d MMMM yyyy") : value;
  return (
    <Button
      variant="outline"
      label={text}
      aria-label={`${label}, ${text}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
    />
  );
};
