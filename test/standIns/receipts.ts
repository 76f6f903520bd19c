import { randomUUID } from "node:crypto";

import type { PurchaseVerifier } from "@bothways/server/membership/purchaseVerifier";

const RECEIPT_FORMAT = /^local-receipt\.([\w-]{36})\.(\d{1,14})$/;

export const createReceipt = (expiresAt: Date) =>
  `local-receipt.${randomUUID()}.${expiresAt.getTime()}`;

/** A `PurchaseVerifier` that accepts the receipts of `createReceipt`, from any process. */
export const localPurchaseVerifier: PurchaseVerifier = {
  verifyReceipt: async (receipt) => {
    const [, purchaseId, expiresAtMs] = RECEIPT_FORMAT.exec(receipt) ?? [];
    return purchaseId ? { purchaseId, expiresAt: new Date(Number(expiresAtMs)) } : null;
  },
};
