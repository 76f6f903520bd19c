import { buildRoutePath } from "@bothways/core/contract/routes";
import { secondsInHour } from "date-fns/constants";
import { getUnixTime } from "date-fns/getUnixTime";

import type { ServerSettings } from "../context";
import { isSameSecret, signParts } from "../lib/secrets";
import type { MediaVariant } from "./files";

const MAX_LIFETIME_SECONDS = secondsInHour;

// Expiry is rounded down to this step, so a refetch returns the same URL and the image is not reloaded.
const EXPIRY_STEP_SECONDS = secondsInHour / 4;

type MediaGrant = { mediaKey: string; viewerId: string; expires: string };

const signGrant = ({ secretKey }: ServerSettings, { mediaKey, viewerId, expires }: MediaGrant) =>
  signParts(secretKey, ["mediaUrl", mediaKey, viewerId, expires]);

export const signMediaUrls = (
  settings: ServerSettings,
  { mediaKey, viewerId, now }: { mediaKey: string; viewerId: string; now: Date },
) => {
  const latestExpiry = getUnixTime(now) + MAX_LIFETIME_SECONDS;
  const expires = String(latestExpiry - (latestExpiry % EXPIRY_STEP_SECONDS));
  const query = `viewer=${viewerId}&expires=${expires}&signature=${signGrant(settings, { mediaKey, viewerId, expires })}`;
  const buildUrl = (variant: MediaVariant) =>
    `${settings.publicUrl}${buildRoutePath("getMedia", { key: mediaKey, variant })}?${query}`;
  return { mediaUrl: buildUrl("full"), thumbnailUrl: buildUrl("thumbnail") };
};

export const isGrantValid = (
  settings: ServerSettings,
  grant: MediaGrant & { signature: string },
  now: Date,
) =>
  isSameSecret(grant.signature, signGrant(settings, grant)) &&
  getUnixTime(now) < Number(grant.expires);
