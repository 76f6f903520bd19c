import { usePeople } from "../contexts";
import { useNow } from "./time";

export const useHasAskedToday = () => {
  const { nextHintAt } = usePeople().me;
  const now = useNow();
  return nextHintAt !== null && new Date(nextHintAt) > now;
};
