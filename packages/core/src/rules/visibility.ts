// Who may see a record. Anything that this module does not allow is denied.
import type { GiftRecord } from "../records";

export type ViewerIdentity = { id: string; coupleId: string | null };

/** A user sees their own records, and those shared with their present couple. */
export const canViewRecord = (
  viewer: ViewerIdentity,
  authorId: string,
  record: { coupleId: string | null },
) => authorId === viewer.id || (record.coupleId !== null && record.coupleId === viewer.coupleId);

/** `canViewRecord` as query filters: a record is visible if it matches one of the returned scopes. */
export const listVisibleScopes = (
  viewer: ViewerIdentity & { partnerId: string | null },
): { authorId: string; coupleId?: string }[] =>
  viewer.partnerId !== null && viewer.coupleId !== null
    ? [{ authorId: viewer.id }, { authorId: viewer.partnerId, coupleId: viewer.coupleId }]
    : [{ authorId: viewer.id }];

export const canViewGift = (viewer: ViewerIdentity, gift: GiftRecord) =>
  gift.giverId === viewer.id ||
  (gift.status !== "withdrawn" && canViewRecord(viewer, gift.giverId, gift));

export const canViewGiftContent = (viewer: ViewerIdentity, gift: GiftRecord) =>
  gift.giverId === viewer.id || (gift.status !== "wrapped" && canViewGift(viewer, gift));
