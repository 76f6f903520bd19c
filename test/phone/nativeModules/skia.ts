// Skia's elements as inert host components. The browser tests run real Skia and check its pixels.
export const Canvas = "SkiaCanvas";
export const Fill = "SkiaFill";
export const Group = "SkiaGroup";
export const Path = "SkiaPath";
export const Rect = "SkiaRect";
export const RoundedRect = "SkiaRoundedRect";

export const ENCODED_DRAWING = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

export const drawAsImage = async () => ({ encodeToBytes: () => ENCODED_DRAWING });
