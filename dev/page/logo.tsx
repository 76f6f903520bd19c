import { Check, Heart } from "react-feather";

/** Its size follows the font size. */
export const Logo = () => (
  <span aria-hidden className="flex items-start gap-[0.1em]">
    <Check className="bg-first size-[1em] rounded-cell p-[0.22em]" />
    <Heart className="bg-second mt-[0.22em] size-[1em] rounded-cell p-[0.25em]" />
  </span>
);
