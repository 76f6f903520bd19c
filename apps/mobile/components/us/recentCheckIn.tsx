import type { CheckIn } from "@bothways/core/contract/checkIns";
import { differenceInHours } from "date-fns/differenceInHours";
import { Pressable } from "react-native";

import { useHome } from "@/data/contexts";
import { getRemoteImage } from "@/data/hooks/media";
import { useNow } from "@/data/hooks/time";
import { isolateText } from "@/lib/isolateText";

import { CheerBadge } from "../checkIns/cheer";
import { useOpenCheckIn } from "../checkIns/useOpenCheckIn";
import { formatCheckInTime } from "../checkIns/wording";
import { Picture } from "../media/picture";
import { Text } from "../ui/text";

const RECENT_HOURS = 12;

/** The partner's latest check-in, while it is fresh enough to be what a cheer is for. */
export const useRecentCheckIn = () => {
  const { partnerLatestCheckIn: checkIn } = useHome();
  const now = useNow();
  return checkIn && differenceInHours(now, checkIn.capturedAt) < RECENT_HOURS ? checkIn : null;
};

export const RecentCheckIn = ({ checkIn }: { checkIn: CheckIn }) => {
  const openCheckIn = useOpenCheckIn(checkIn);
  const photo = getRemoteImage(checkIn);
  return (
    <Pressable
      role="button"
      onPress={openCheckIn}
      className="min-h-11 flex-row items-center gap-2 rounded-control bg-muted px-3 py-1.5 active:opacity-60"
    >
      {photo && <Picture source={photo} label="Photo" className="-ml-1.5 size-8 rounded-md" />}
      <Text numberOfLines={1} className="flex-1 text-sm">
        {formatCheckInTime(checkIn)} · {isolateText(checkIn.note ?? "Checked in")}
      </Text>
      <CheerBadge checkIn={checkIn} />
    </Pressable>
  );
};
