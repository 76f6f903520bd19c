import type { Hue } from "../contract/users";

export const getOtherHue = (hue: Hue): Hue => (hue === "first" ? "second" : "first");
