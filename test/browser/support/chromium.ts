import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

const DISABLED_FEATURES = [
  // Each context would otherwise render the address bar's pop-ups, which takes as much CPU as the app.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxFullPopup",
  // Chromium reads only the last --disable-features, so these repeat Playwright's own.
  "AimEnabled",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

export const CHROMIUM_ARGUMENTS = [
  "--disable-gpu",
  `--disable-features=${DISABLED_FEATURES.join(",")}`,
];

/** Returns `CHROMIUM_PATH`, or the first Chromium on `PATH`. */
export const findChromium = () => {
  const { CHROMIUM_PATH, PATH = "" } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(delimiter).flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => join(directory, name)),
      );
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error(
      "Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.",
    );
  return executablePath;
};
