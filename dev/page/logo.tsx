import { Check, Heart } from "react-feather";

/** Its size follows the font size. */
export const Logo = () => (
  <span aria-hidden className="flex items-start gap-[0.1em]">
    <Check className="size-[1em] rounded-cell bg-first p-[0.22em]" />
    <Heart className="mt-[0.22em] size-[1em] rounded-cell bg-second p-[0.25em]" />
  </span>
);
