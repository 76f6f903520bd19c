import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { Heart, RotateCcw, UserPlus } from "react-feather";

import { type PurchaseOutcome, purchaseOutcomeSchema } from "../controlSchemas";
import type { PageState, PhoneUrls } from "../pageContract";
import { Button } from "./button";
import { useControl } from "./controls";
import { Logo } from "./logo";

const OUTCOME_LABELS: Record<PurchaseOutcome, string> = {
  purchased: "Succeed",
  cancelled: "Cancel",
  failed: "Fail",
};

const RESET_QUESTION = "Erase every account, photo and mail, and return the clock to real time?";

type LoadPhonesProps = { onLoadPhones: (urls: PhoneUrls) => void };

const EntryButtons = ({ onLoadPhones }: LoadPhonesProps) => {
  const demoCouple = useControl(onLoadPhones);
  const newUsers = useControl(onLoadPhones);
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  return (
    <div className="flex gap-2">
      <Button
        variant="filled"
        icon={Heart}
        isPending={demoCouple.isPending}
        onClick={() => demoCouple.mutate({ url: "/demo-couple", data: { timezone } })}
      >
        Demo couple
      </Button>
      <Button
        icon={UserPlus}
        isPending={newUsers.isPending}
        onClick={() => newUsers.mutate({ url: "/new-users" })}
      >
        Two new people
      </Button>
    </div>
  );
};

const ClockControl = ({ now }: { now: string }) => {
  const { mutate, isPending } = useControl();
  const advanceClock = (dayCount: number) =>
    mutate({ url: "/clock", data: { now: addDays(now, dayCount) } });
  return (
    <div role="group" aria-label="Clock" className="flex items-center gap-2">
      <time dateTime={now} className="w-28 text-right whitespace-nowrap text-muted-foreground">
        {format(now, "d MMM yyyy")}
      </time>
      <Button isPending={isPending} onClick={() => advanceClock(1)}>
        +1 day
      </Button>
      <Button isPending={isPending} onClick={() => advanceClock(7)}>
        +1 week
      </Button>
    </div>
  );
};

const PurchaseControl = ({ selectedOutcome }: { selectedOutcome: PurchaseOutcome }) => {
  const { mutate } = useControl();
  return (
    <div role="group" aria-label="Purchases" className="flex items-center gap-2">
      <span className="text-muted-foreground">Purchases</span>
      <div className="flex h-9 rounded-control bg-muted p-0.5">
        {purchaseOutcomeSchema.shape.outcome.options.map((outcome) => (
          <button
            key={outcome}
            type="button"
            aria-pressed={outcome === selectedOutcome}
            onClick={() => mutate({ url: "/purchase-outcome", data: { outcome } })}
            className="cursor-pointer rounded-md px-2.5 font-medium text-muted-foreground transition duration-100 hover:text-foreground aria-pressed:bg-background aria-pressed:text-foreground aria-pressed:shadow-sm"
          >
            {OUTCOME_LABELS[outcome]}
          </button>
        ))}
      </div>
    </div>
  );
};

const ResetButton = ({ onLoadPhones }: LoadPhonesProps) => {
  const { mutate, isPending } = useControl(onLoadPhones);
  const confirmReset = () => {
    if (window.confirm(RESET_QUESTION)) mutate({ method: "delete", url: "/data" });
  };
  return (
    <Button variant="ghost" icon={RotateCcw} isPending={isPending} onClick={confirmReset}>
      Reset
    </Button>
  );
};

export const Toolbar = ({ state, onLoadPhones }: LoadPhonesProps & { state: PageState }) => (
  <header className="flex flex-wrap items-center gap-x-5 gap-y-2 border-b border-border bg-card px-4 py-2.5">
    <h1 className="flex items-center gap-2 text-xl font-black tracking-tight">
      <Logo />
      Bothways
    </h1>
    <EntryButtons onLoadPhones={onLoadPhones} />
    <div className="ml-auto flex flex-wrap items-center gap-x-5 gap-y-2">
      <ClockControl now={state.now} />
      <PurchaseControl selectedOutcome={state.purchaseOutcome} />
      <ResetButton onLoadPhones={onLoadPhones} />
    </div>
  </header>
);
