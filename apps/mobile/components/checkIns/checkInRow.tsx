import { Pressable, View } from "react-native";

import { usePerson } from "@/data/hooks/home";
import { getEntryImage } from "@/data/hooks/media";
import type { CheckInEntry } from "@/data/queue/overlay";
import { isolateText } from "@/lib/isolateText";

import { ExpandablePicture } from "../media/expandablePicture";
import { Avatar } from "../people/avatar";
import { QueueStatus } from "../queue/queueStatus";
import { Text } from "../ui/text";
import { CheerBadge, CheerButton } from "./cheer";
import { useOpenCheckIn } from "./useOpenCheckIn";
import { formatCheckInTime, formatCheckInTitle } from "./wording";

export const CheckInRow = ({ checkIn }: { checkIn: CheckInEntry }) => {
  const { isMe } = usePerson(checkIn.userId);
  const openCheckIn = useOpenCheckIn(checkIn);
  const photo = getEntryImage(checkIn);
  return (
    <View className="flex-row items-start gap-1 px-4 pb-3">
      <View className="flex-1">
        <Pressable
          role="button"
          onPress={openCheckIn}
          className="min-h-11 flex-row gap-3 pr-2 active:opacity-60"
        >
          <Avatar userId={checkIn.userId} />
          <View className="flex-1">
            <Text numberOfLines={2} className="font-semibold">
              {formatCheckInTitle(checkIn)}
            </Text>
            <Text variant="description" numberOfLines={3}>
              {formatCheckInTime(checkIn)}
              {checkIn.note && ` · ${isolateText(checkIn.note)}`}
            </Text>
          </View>
        </Pressable>
        <View className="items-start gap-1 pt-1 pl-12">
          <CheerBadge checkIn={checkIn} />
          {checkIn.queueItem && <QueueStatus item={checkIn.queueItem} />}
        </View>
      </View>
      {!isMe && <CheerButton checkIn={checkIn} isCompact />}
      {photo && <ExpandablePicture source={photo} label="Photo" className="size-16" />}
    </View>
  );
};
