export type MembershipPlan = {
  id: string;
  title: string;
  /** As the store formats it for the user's region, such as "£29.99". */
  price: string;
  period: "month" | "year";
};

type PurchaseResult = { outcome: "purchased"; receipt: string } | { outcome: "cancelled" };

/** The app store. The server confirms each receipt; nothing here grants a membership by itself. */
export type Membership = {
  plans: () => Promise<MembershipPlan[]>;
  /** Rejects when the purchase fails. */
  purchase: (planId: string) => Promise<PurchaseResult>;
  /** Resolves to the store account's latest receipt, or null. It may ask the user to sign in to the store. */
  restore: () => Promise<string | null>;
  /** What the store knows without asking the user. A renewal appears here as a new `receipt`. */
  status: () => Promise<{ receipt: string | null; managementUrl: string | null }>;
};
