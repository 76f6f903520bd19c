// Hermes has no Intl.Segmenter, and the phone and the server must count alike.
export { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";
