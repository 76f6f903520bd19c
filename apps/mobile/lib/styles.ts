import type { Hue } from "@bothways/core/contract/users";
import { type ClassValue, clsx } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";
import { useCSSVariable } from "uniwind";

export const MOTION_DURATION_MS = 150;

const mergeTailwindClasses = extendTailwindMerge({
  extend: { theme: { radius: ["cell", "control", "card", "sheet"] } },
});

export const mergeClassNames = (...values: ClassValue[]) => mergeTailwindClasses(clsx(values));

export type ColorToken =
  | "background"
  | "card"
  | "foreground"
  | "muted-foreground"
  | "primary"
  | "primary-foreground"
  | "muted"
  | "border"
  | "destructive"
  | "paper"
  | `ink-${string}`
  | Hue;

/** Reads a colour from `global.css`, for a prop that takes no class name. */
export const useColor = (token: ColorToken) => String(useCSSVariable(`--color-${token}`));

export const HUE_BACKGROUNDS: Record<Hue, string> = { first: "bg-first", second: "bg-second" };
export const HUE_BORDERS: Record<Hue, string> = { first: "border-first", second: "border-second" };
