/** Loads CanvasKit. A module that imports Skia must itself be imported only after this resolves. */
export const loadSkia = async () => {
  const { LoadSkiaWeb } = await import("@shopify/react-native-skia/lib/module/web");
  await LoadSkiaWeb({ locateFile: (fileName: string) => `/${fileName}` });
};
