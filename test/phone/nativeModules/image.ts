import { createElement, useEffect, useEffectEvent } from "react";

import { device } from "../device";

type ImageProps = {
  source: { uri: string; cacheKey?: string } | null;
  onLoad?: (event: { source: { width: number; height: number } }) => void;
};

/** expo-image. Every source loads at once and stays cached until the disk cache is cleared. */
export const Image = (props: ImageProps) => {
  const cacheKey = props.source?.cacheKey ?? props.source?.uri;
  const reportLoad = useEffectEvent(() =>
    props.onLoad?.({ source: { width: 1600, height: 1200 } }),
  );

  useEffect(() => {
    if (!cacheKey) return;
    device.cachedImageKeys.add(cacheKey);
    reportLoad();
  }, [cacheKey]);

  if (device.imageRenderError) throw device.imageRenderError;
  return createElement("ExpoImage", props);
};

Image.clearDiskCache = async () => device.cachedImageKeys.clear();
Image.clearMemoryCache = async () => {};
