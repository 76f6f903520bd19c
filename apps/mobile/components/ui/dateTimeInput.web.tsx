import type { DateTimeInputProps } from "./dateTimeInput";

export const DateTimeInput = ({
  label,
  mode,
  value,
  onChange,
  minDate,
  maxDate,
}: DateTimeInputProps) => (
  <input
    aria-label={label}
    type={mode}
    value={value}
    min={minDate}
    max={maxDate}
    onChange={(event) => event.target.value && onChange(event.target.value)}
    className="min-h-11 rounded-control border border-border px-3 font-sans text-base text-foreground scheme-light-dark"
  />
);
