import { EntitySchema } from "typeorm";

import { createOwnerColumn, ID_COLUMN } from "./columns";

export type MediaRecord = {
  key: string;
  uploaderId: string;
  format: "jpeg" | "png";
  byteSize: number;
  /** The one record that the image is attached to. Both fields are null until it is attached. */
  attachedType: "checkIn" | "message" | "gift" | null;
  attachedId: string | null;
  createdAt: Date;
};

export const MediaEntity = new EntitySchema<MediaRecord>({
  name: "media",
  columns: {
    key: ID_COLUMN,
    uploaderId: createOwnerColumn("users"),
    format: { type: "text" },
    byteSize: { type: "integer" },
    attachedType: { type: "text", nullable: true },
    attachedId: { type: "uuid", nullable: true },
    createdAt: { type: "timestamptz" },
  },
  indices: [
    { name: "media_uploaderId", columns: ["uploaderId"] },
    { name: "media_unattached", columns: ["createdAt"], where: `"attachedId" IS NULL` },
  ],
});
