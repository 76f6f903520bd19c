import { lazy } from "react";

import { loadSkia } from "@/lib/platform/skia";

const importViews = () => loadSkia().then(() => import("./views"));

export const DrawingEditor = lazy(async () => ({ default: (await importViews()).DrawingEditor }));

export const Unwrapping = lazy(async () => ({ default: (await importViews()).Unwrapping }));
