import { routes } from "@bothways/core/contract/routes";
import { buildSampleRequests, createSampleRecords } from "@bothways/test/server/sampleRequests";
import { createPairedCouple } from "@bothways/test/server/scenarios";
import { startTestServer } from "@bothways/test/server/testServer";
import fc from "fast-check";
import { afterAll, expect, test, vi } from "vitest";

import { createLogger } from "../lib/logger";

const server = await startTestServer({ logger: createLogger("silent") });
afterAll(server.close);
const { alex, sam } = await createPairedCouple(server);
const records = await createSampleRecords(alex, sam);
// This run exceeds the write limit, and a 429 would hide the reply under test.
vi.spyOn(server.context.rateLimits.writesPerUser, "consume").mockResolvedValue();

const MALFORMED_VALUES = [
  undefined,
  null,
  true,
  -1,
  1.5,
  2 ** 31,
  "",
  "a\0b",
  "' OR 1=1 --",
  "x".repeat(3000),
  "constructor",
  "2027-02-30",
  "0000-01-01T00:00:00Z",
  "1970-01-01T00:00:00+23:59",
  "2999-12-30",
  "00000000-0000-0000-0000-000000000000",
  [null],
  { weekdays: [7], time: "24:00", startTime: 1 },
  ...fc.sample(fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: "binary" })), {
    seed: 1,
    numRuns: 4,
  }),
];

/** Lists the fields of an object schema, or of each option of a union. */
const listFields = (schema) =>
  (schema.options ?? [schema]).flatMap(({ shape }) => Object.keys(shape));

const FIELDS = Object.entries(routes).flatMap(([name, route]) =>
  ["params", "query", "body"]
    .filter((part) => route[part])
    .flatMap((part) => listFields(route[part]).map((field) => [name, part, field])),
);

const toText = (value) => (typeof value === "string" ? value : String(JSON.stringify(value)));

const buildRequest = ({ name, part, field, value }) => {
  const request = buildSampleRequests(records)[name] ?? {};
  if (request[part] instanceof URLSearchParams) request[part].set(field, toText(value));
  else request[part] = { ...request[part], [field]: part === "body" ? value : toText(value) };
  return request;
};

// Zod's default messages have a colon or no full stop.
const SENTENCE = /^[A-Z](?!.*: ).*\.$/;

test.each(FIELDS)(
  "%s answers any %s.%s with no 500, and any error with a sentence",
  async (name, part, field) => {
    for (const value of MALFORMED_VALUES) {
      const { status, body } = await alex.sendRequest(
        name,
        buildRequest({ name, part, field, value }),
      );

      expect(status, toText(value)).not.toBe(500);
      if (status >= 400) expect(body.error.message).toMatch(SENTENCE);
    }
  },
);

// `verifySignIn` takes one of two bodies, so its error names no single field.
const JSON_FIELDS = FIELDS.filter(
  ([name, part]) => part === "body" && !routes[name].consumes && name !== "verifySignIn",
);

test.each(JSON_FIELDS)(
  "%s answers a %s.%s of the wrong type with 400 for that field",
  async (name, part, field) => {
    const { status, body } = await alex.sendRequest(
      name,
      buildRequest({ name, part, field, value: 0.5 }),
    );

    expect(status).toBe(400);
    expect(body.error.fields).toEqual({ [field]: expect.stringMatching(SENTENCE) });
  },
);

test("an unpaired surrogate is removed from text", async () => {
  const user = await alex.callRoute("updateMe", { body: { displayName: "Al\ud83dex" } });

  expect(user.displayName).toBe("Alex");
});

test.each([
  ["truncated JSON", '{"email":', {}],
  ["a JSON array", "[]", {}],
  ["JSON null", "null", {}],
  ["an unknown charset", "{}", { "Content-Type": "application/json; charset=koi8-r" }],
  ["invalid gzip data", "{}", { "Content-Encoding": "gzip" }],
])("a body of %s gets 400 with a sentence", async (_name, body, headers) => {
  const response = await fetch(`${server.url}/auth/email`, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body,
  });

  expect(response.status).toBe(400);
  expect((await response.json()).error.message).toMatch(SENTENCE);
});

test.each(["/goals/%E0%A4%A", "/goals?cursor=a&cursor=b", "/open/join?code=a&code=b"])(
  "the URL %s gets 400 with a sentence",
  async (path) => {
    const response = await fetch(`${server.url}${path}`, {
      headers: { Authorization: `Bearer ${alex.token}` },
    });

    expect(response.status).toBe(400);
    expect((await response.json()).error.message).toMatch(SENTENCE);
  },
);
