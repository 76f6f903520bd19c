import type { Notice } from "@bothways/core/contract/notices";

export type PushRegistration =
  | { status: "registered"; token: string }
  | { status: "denied" }
  | { status: "unavailable" };

export type ReceivedNotice = { notice: Notice; wasTapped: boolean };

/** The push service. */
export type Push = {
  /** Asks for permission if it has not been decided. It is called again each time the app is foregrounded. */
  register: () => Promise<PushRegistration>;
  /** Calls `handler` when a notice arrives or is tapped, including the tap that launched the app. Returns the unsubscribe function. */
  onReceive: (handler: (received: ReceivedNotice) => void) => () => void;
};
