// The one lazy entry for everything that imports Skia. With two, Metro would move Skia to the chunk that
// they share, which the web app downloads at start.
export { DrawingEditor } from "../drawing/editor";
export { Unwrapping } from "../gifts/unwrapping";
