import { Image, type ImageLoadEventData } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAccount, useServices } from "@/data/contexts";
import { type ImageSource, useStoredImageUri } from "@/data/hooks/media";
import { useStore } from "@/lib/stores/useStore";
import { mergeClassNames } from "@/lib/styles";

import { Icon } from "../ui/icon";

export type PictureProps = {
  source: ImageSource;
  label: string;
  /** A thumbnail fills its box; the full image fits inside it. */
  size?: "thumbnail" | "full";
  /** Takes the image's own proportions once it has loaded, and is square until then. */
  hasNaturalHeight?: boolean;
  className?: string;
  onLoad?: () => void;
};

const MIN_ASPECT_RATIO = 3 / 4;

const getImageRequest = (
  source: ImageSource,
  size: PictureProps["size"],
  storedUri: string | undefined,
) => {
  if ("fileName" in source) return { uri: storedUri, cacheKey: source.fileName };
  if ("uri" in source) return { uri: source.uri, cacheKey: source.uri };
  // A signed URL changes every few minutes, so the cache is keyed by what it points to.
  return {
    uri: size === "full" ? source.url : source.thumbnailUrl,
    cacheKey: `${source.mediaKey}-${size}`,
  };
};

export const Picture = ({
  source,
  label,
  size = "thumbnail",
  hasNaturalHeight = false,
  className,
  onLoad,
}: PictureProps) => {
  const { cache } = useAccount();
  const isOnline = useStore(useServices().isOnline);
  const request = getImageRequest(
    source,
    size,
    useStoredImageUri("fileName" in source ? source.fileName : null),
  );
  const [aspectRatio, setAspectRatio] = useState(1);
  // A failed load is tried again when the URL is renewed or the connection returns.
  const attemptKey = `${isOnline} ${request.uri}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();

  const handleLoad = ({ source: { width, height } }: ImageLoadEventData) => {
    if (hasNaturalHeight) setAspectRatio(Math.max(width / height, MIN_ASPECT_RATIO));
    onLoad?.();
  };

  const handleError = () => {
    setFailedAttemptKey(attemptKey);
    // The signed URL may have expired; refetching its record renews it.
    if (isOnline) cache.scheduleRefresh(["checkIns", "messages", "gifts"]);
  };

  return (
    <View
      className={mergeClassNames(
        "items-center justify-center overflow-hidden rounded-control bg-muted",
        className,
      )}
      style={hasNaturalHeight && { aspectRatio }}
    >
      {failedAttemptKey === attemptKey ? (
        <Icon name="image" size={20} color="muted-foreground" />
      ) : (
        <Image
          accessible
          accessibilityLabel={label}
          source={request.uri ? request : null}
          recyclingKey={request.cacheKey}
          contentFit={size === "full" ? "contain" : "cover"}
          onError={handleError}
          onLoad={handleLoad}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};
