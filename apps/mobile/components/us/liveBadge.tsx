import type { Hue } from "@bothways/core/contract/users";
import { millisecondsInSecond } from "date-fns/constants";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { useEffect, useState } from "react";

import { useServices } from "@/data/contexts";
import { formatElapsed } from "@/lib/formatDates";

import { Badge } from "../ui/badge";

export const LiveBadge = ({ startedAt, hue }: { startedAt: string; hue: Hue }) => {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow()), millisecondsInSecond);
    return () => clearInterval(timer);
  }, [clock]);

  return (
    <Badge
      hue={hue}
      icon="radio"
      label={`Now ${formatElapsed(Math.max(differenceInSeconds(now, startedAt), 0))}`}
    />
  );
};
