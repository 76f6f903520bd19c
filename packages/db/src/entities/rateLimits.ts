import { EntitySchema } from "typeorm";

/** The table of rate-limiter-flexible's PostgreSQL store, which depends on this column order. */
export const RateLimitEntity = new EntitySchema<{
  key: string;
  points: number;
  expire: string | null;
}>({
  name: "rate_limits",
  columns: {
    key: { type: "varchar", length: 255, primary: true },
    points: { type: "integer", default: 0 },
    expire: { type: "bigint", nullable: true },
  },
});
