import type { EntitySchemaColumnOptions } from "typeorm";

export const ID_COLUMN = { type: "uuid", primary: true } as const;

/** The couple that a record is shared with. It has no foreign key: the value outlives the couple. */
export const SHARED_COUPLE_ID_COLUMN = { type: "uuid", nullable: true } as const;

/** A foreign key whose row is deleted with its `target` row. */
export const createOwnerColumn = (target: string): EntitySchemaColumnOptions => ({
  type: "uuid",
  foreignKey: { target, onDelete: "CASCADE" },
});

/** A foreign key that becomes null when its `target` row is deleted. */
export const createReferenceColumn = (target: string): EntitySchemaColumnOptions => ({
  type: "uuid",
  nullable: true,
  foreignKey: { target, onDelete: "SET NULL" },
});

/** An index on the rows in which `column` is not null. */
export const createSparseIndex = (table: string, column: string) => ({
  name: `${table}_${column}`,
  columns: [column],
  where: `"${column}" IS NOT NULL`,
});
