import type { Notice } from "@bothways/core/contract/notices";
import { clsx } from "clsx";
import { format } from "date-fns/format";
import { Lock } from "react-feather";

import type { PhoneState } from "../pageContract";

const HUE_CLASSES = { first: "bg-first", second: "bg-second" };

type LockScreenProps = { phone: PhoneState; now: string; onTapNotice: (notice: Notice) => void };

export const LockScreen = ({ phone: { user, notices }, now, onTapNotice }: LockScreenProps) => (
  <section
    className={clsx(
      "flex min-h-0 flex-3 flex-col rounded-card pt-4 transition-colors duration-150",
      user ? HUE_CLASSES[user.hue] : "bg-card inset-ring inset-ring-border",
    )}
  >
    <h2 className="flex items-center justify-center gap-1.5 px-4 text-xs font-medium">
      <Lock size={12} aria-hidden className="shrink-0" />
      <span className="truncate">
        {user?.displayName ? `${user.displayName}'s lock screen` : "Lock screen"}
      </span>
    </h2>
    <time dateTime={now} className="flex flex-col items-center py-4">
      <span className="text-5xl font-semibold tracking-tight tabular-nums">
        {format(now, "HH:mm")}
      </span>
      {format(now, "EEEE d MMMM")}
    </time>
    {notices.length === 0 ? (
      <p className="m-auto px-6 pb-8 text-center text-balance">
        {user
          ? "Check-ins and cheers from the other phone arrive here."
          : "Sign in on the phone, or choose Demo couple above."}
      </p>
    ) : (
      <ul className="flex [scrollbar-width:thin] flex-col gap-1.5 overflow-y-auto px-2 pb-2">
        {notices.map((notice, index) => (
          <li key={notices.length - index} className="transition duration-150 starting:opacity-0">
            <button
              type="button"
              onClick={() => onTapNotice(notice)}
              className="w-full cursor-pointer rounded-control bg-background/85 px-3 py-2 text-left wrap-anywhere hover:bg-background"
            >
              <span className="block font-semibold">{notice.title}</span>
              <span className="line-clamp-3 text-xs">{notice.body}</span>
            </button>
          </li>
        ))}
      </ul>
    )}
  </section>
);
