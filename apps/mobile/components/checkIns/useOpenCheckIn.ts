import { useNavigation } from "@react-navigation/native";

import { useCacheCheckIn } from "@/data/hooks/checkIns";
import type { CheckInEntry } from "@/data/queue/overlay";

export const useOpenCheckIn = (checkIn: CheckInEntry) => {
  const navigation = useNavigation();
  const cacheCheckIn = useCacheCheckIn();
  return () => {
    cacheCheckIn(checkIn);
    navigation.navigate("CheckIn", { checkInId: checkIn.id });
  };
};
