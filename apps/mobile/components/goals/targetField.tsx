import { MAX_WEEKLY_TARGET } from "@bothways/core/limits";

import { Field } from "../form/field";
import { SegmentedControl } from "../ui/segmentedControl";
import { Text } from "../ui/text";

const LABEL = "Times a week";
const OPTIONS = Array.from({ length: MAX_WEEKLY_TARGET }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

type TargetFieldProps = {
  value: number;
  onChange: (weeklyTarget: number) => void;
  explanation?: string;
};

export const TargetField = ({ value, onChange, explanation }: TargetFieldProps) => (
  <Field label={LABEL}>
    <SegmentedControl label={LABEL} options={OPTIONS} value={value} onChange={onChange} />
    {explanation ? <Text variant="description">{explanation}</Text> : null}
  </Field>
);
