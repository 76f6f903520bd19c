import { idSchema, instantInputSchema } from "@bothways/core/contract/fields";
import { createFieldError } from "@bothways/core/errors";
import { PAGE_SIZE } from "@bothways/core/limits";
import { listVisibleScopes } from "@bothways/core/rules/visibility";
import type { EntitySchema, FindOptionsWhere } from "typeorm";
import { z } from "zod";

import type { UserContext } from "../context";

/** A table whose rows have an author and a `coupleId`, and the subset of them that is ever listed. */
export type RecordCollection<Item, TimeColumn extends string> = {
  entity: EntitySchema<Item>;
  authorColumn: keyof Item & string;
  timeColumn: TimeColumn;
  where: FindOptionsWhere<Item>;
};

type TimedRecord<TimeColumn extends string> = { id: string } & Record<TimeColumn, Date>;

type RecordFilter<Item> = { where?: FindOptionsWhere<Item>; authorId?: string };

type RecordRange = { before?: [time: Date, id: string]; limit?: number };

/** Finds the records that the viewer may see, newest first, with one index scan for each author. */
export const findVisibleRecords = async <
  TimeColumn extends string,
  Item extends TimedRecord<TimeColumn>,
>(
  { database, viewer }: UserContext,
  { entity, authorColumn, timeColumn, where: listedWhere }: RecordCollection<Item, TimeColumn>,
  { where, authorId, before, limit }: RecordFilter<Item> & RecordRange = {},
) => {
  const scopes = listVisibleScopes(viewer).filter(
    (scope) => !authorId || scope.authorId === authorId,
  );
  const queries = scopes.map((scope) => {
    const query = database
      .createQueryBuilder(entity, "record")
      .where({ ...listedWhere, ...where, [authorColumn]: scope.authorId })
      .orderBy({ [`record.${timeColumn}`]: "DESC", "record.id": "DESC" })
      .limit(limit);
    if (scope.coupleId) query.andWhere({ coupleId: scope.coupleId });
    if (before)
      query.andWhere(`(record.${timeColumn}, record.id) < (:time, :id)`, {
        time: before[0],
        id: before[1],
      });
    return query.getMany();
  });

  return (await Promise.all(queries))
    .flat()
    .toSorted(
      (left, right) =>
        right[timeColumn].getTime() - left[timeColumn].getTime() || (left.id < right.id ? 1 : -1),
    )
    .slice(0, limit);
};

const cursorSchema = z.tuple([instantInputSchema, idSchema]);

const encodeCursor = (time: Date, id: string) =>
  Buffer.from(`${time.toISOString()} ${id}`).toString("base64url");

const decodeCursor = (cursor: string) => {
  const result = cursorSchema.safeParse(Buffer.from(cursor, "base64url").toString().split(" "));
  if (!result.success) throw createFieldError("cursor", "That cursor didn't come from this list.");
  return result.data;
};

export const findVisiblePage = async <
  TimeColumn extends string,
  Item extends TimedRecord<TimeColumn>,
>(
  context: UserContext,
  collection: RecordCollection<Item, TimeColumn>,
  { cursor, ...filter }: RecordFilter<Item> & { cursor?: string },
) => {
  const before = cursor === undefined ? undefined : decodeCursor(cursor);
  const records = await findVisibleRecords(context, collection, {
    ...filter,
    before,
    limit: PAGE_SIZE + 1,
  });
  const lastRecord = records.length > PAGE_SIZE ? records[PAGE_SIZE - 1] : undefined;
  return {
    records: records.slice(0, PAGE_SIZE),
    nextCursor: lastRecord ? encodeCursor(lastRecord[collection.timeColumn], lastRecord.id) : null,
  };
};
