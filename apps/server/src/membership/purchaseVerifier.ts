type VerifiedPurchase = {
  /** The store's transaction id. A renewal must have a new one: a known id never changes its expiry. */
  purchaseId: string;
  expiresAt: Date;
};

/** The server half of the phone's `Membership` interface. */
export type PurchaseVerifier = {
  /** Resolves to null if the store rejects `receipt`, and rejects if the store cannot be reached. */
  verifyReceipt: (receipt: string) => Promise<VerifiedPurchase | null>;
};
