import {
  type SwitchableNoticeKind,
  switchableNoticeKindSchema,
} from "@bothways/core/contract/notices";

import { RowGroup, SwitchRow } from "../ui/rows";

const KIND_LABELS: Record<SwitchableNoticeKind, string> = {
  checkIn: "Check-ins",
  liveSession: "Doing it now",
  nudge: "Nudges",
  cheer: "Cheers",
  drawing: "Drawings",
  picture: "Pictures",
  hintRequest: "Requests for a hint",
  hintAnswer: "Hints",
  partnerJoined: "Your partner joins",
  giftNeeded: "A goal needs your gift",
  giftUnlocked: "A gift is ready to open",
  recapReady: "Weekly recaps",
};

type NoticeKindSettingsProps = {
  mutedKinds: SwitchableNoticeKind[];
  onChange: (mutedKinds: SwitchableNoticeKind[]) => void;
};

export const NoticeKindSettings = ({ mutedKinds, onChange }: NoticeKindSettingsProps) => (
  <RowGroup>
    {switchableNoticeKindSchema.options.map((kind) => (
      <SwitchRow
        key={kind}
        label={KIND_LABELS[kind]}
        isOn={!mutedKinds.includes(kind)}
        onChange={(isOn) =>
          onChange(isOn ? mutedKinds.filter((other) => other !== kind) : [...mutedKinds, kind])
        }
      />
    ))}
  </RowGroup>
);
