import type { RouteInput } from "@bothways/core/contract/routes";
import type { MessageRecord } from "@bothways/core/records";
import { toMessageView } from "@bothways/core/views/messages";
import { MessageEntity } from "@bothways/db/entities/messages";

import type { UserContext } from "../context";
import { findVisiblePage, type RecordCollection } from "../lib/visibleRecords";

export const MESSAGES: RecordCollection<MessageRecord, "sentAt"> = {
  entity: MessageEntity,
  authorColumn: "fromId",
  timeColumn: "sentAt",
  where: {},
};

export const listMessages = async (
  context: UserContext,
  { query: { cursor, ...where } }: RouteInput<"listMessages">,
) => {
  const { records, nextCursor } = await findVisiblePage(context, MESSAGES, { cursor, where });
  return { items: records.map((message) => toMessageView(message, context)), nextCursor };
};

export const findStoredMessage = async (context: UserContext, id: string) => {
  const message = await context.database.manager.findOneBy(MessageEntity, { id });
  return message && { authorId: message.fromId, view: toMessageView(message, context) };
};
