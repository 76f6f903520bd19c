import type { Recap } from "@bothways/core/contract/recaps";
import { View } from "react-native";

import { usePerson } from "@/data/hooks/home";
import { getRemoteImage } from "@/data/hooks/media";
import { formatDate } from "@/lib/formatDates";

import { ExpandablePicture } from "../media/expandablePicture";
import { Avatar } from "../people/avatar";
import { Card } from "../ui/card";
import { Text } from "../ui/text";
import { WeekResult } from "./weekResult";

/** One partner's week: the result, then their photos and notes. */
export const RecapHalf = ({
  half: { userId, weeks, checkIns },
}: {
  half: Recap["partners"][number];
}) => {
  const { isMe, name } = usePerson(userId);
  const photos = checkIns.flatMap((checkIn) => getRemoteImage(checkIn) ?? []);
  const checkInsWithNotes = checkIns.filter((checkIn) => checkIn.note);

  return (
    <Card role="group" aria-label={isMe ? "Your week" : `${name}'s week`}>
      {weeks.length === 0 && (
        <View className="flex-row items-center gap-2">
          <Avatar userId={userId} />
          <Text variant="description" className="flex-1">
            No goal this week
          </Text>
        </View>
      )}
      {weeks.map((week) => (
        <WeekResult key={week.id} week={week} userId={userId} />
      ))}
      {photos.length > 0 && (
        <View className="-m-0.5 flex-row flex-wrap">
          {photos.map((photo) => (
            <ExpandablePicture
              key={photo.mediaKey}
              source={photo}
              label="Photo"
              className="aspect-square w-1/3 p-0.5"
            />
          ))}
        </View>
      )}
      {checkInsWithNotes.map(({ id, localDate, note }) => (
        <View key={id} className="flex-row gap-2">
          <Text variant="description" className="min-w-9">
            {formatDate(localDate, "EEE")}
          </Text>
          <Text className="flex-1 text-sm">{note}</Text>
        </View>
      ))}
    </Card>
  );
};
