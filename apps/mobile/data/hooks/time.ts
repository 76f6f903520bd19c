import { getDeviceDate } from "@/lib/formatDates";
import { useStore } from "@/lib/stores/useStore";

import { useServices } from "../contexts";

/** The corrected time, updated each minute and whenever the app resumes. */
export const useNow = () => useStore(useServices().clock);

export const useToday = () => getDeviceDate(useNow());
