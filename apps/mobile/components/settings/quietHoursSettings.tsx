import type { QuietHours } from "@bothways/core/contract/users";

import { DateTimeInput } from "../ui/dateTimeInput";
import { Row, RowGroup, SwitchRow } from "../ui/rows";

const DEFAULT_QUIET_HOURS: QuietHours = { startTime: "22:00", endTime: "07:00" };

type QuietHoursSettingsProps = {
  quietHours: QuietHours | null;
  onChange: (quietHours: QuietHours | null) => void;
};

export const QuietHoursSettings = ({ quietHours, onChange }: QuietHoursSettingsProps) => (
  <RowGroup>
    <SwitchRow
      label="Quiet hours"
      description="What you miss arrives afterwards, all in one. Your own reminder still comes on time."
      isOn={quietHours !== null}
      onChange={(isOn) => onChange(isOn ? DEFAULT_QUIET_HOURS : null)}
    />
    {quietHours && (
      <Row label="From">
        <DateTimeInput
          label="Quiet from"
          mode="time"
          value={quietHours.startTime}
          onChange={(startTime) => onChange({ ...quietHours, startTime })}
        />
      </Row>
    )}
    {quietHours && (
      <Row label="Until">
        <DateTimeInput
          label="Quiet until"
          mode="time"
          value={quietHours.endTime}
          onChange={(endTime) => onChange({ ...quietHours, endTime })}
        />
      </Row>
    )}
  </RowGroup>
);
