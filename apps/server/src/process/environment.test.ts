import { generateKeyPairSync } from "node:crypto";
import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";

import { expect, test } from "vitest";

import { parseEnvironment, serverEnvironmentSchema } from "./environment";

const exampleVariables = parseEnv(
  readFileSync(new URL("../../../../.env.example", import.meta.url), "utf8"),
);

const parseWith = (variables = {}) =>
  parseEnvironment(serverEnvironmentSchema, {
    ...exampleVariables,
    SECRET_KEY: "9f86d081884c7d659a2feaa0c55ad015",
    ...variables,
  });

test(".env.example lists every setting", () => {
  expect(Object.keys(exampleVariables)).toEqual(
    expect.arrayContaining(Object.keys(serverEnvironmentSchema.in.shape)),
  );
});

test("an empty variable counts as unset", () => {
  expect(parseWith({ PORT: "" })).toMatchObject({ PORT: 3000, s3: undefined, apple: undefined });
});

test.each([
  ["SECRET_KEY", ""],
  ["SECRET_KEY", "9f86d081884c7d659a2feaa0c55ad01"],
  ["SECRET_KEY", "changeme".repeat(8)],
  ["DATABASE_URL", "mysql://localhost/bothways"],
  ["DATABASE_POOL_SIZE", "0"],
  ["PORT", "80a"],
  ["PORT", "65536"],
  ["PROCESS_ROLE", "worker"],
  ["LOG_LEVEL", "verbose"],
  ["PUBLIC_URL", "bothways.example.com"],
  ["SMTP_URL", "https://mail.example.com"],
  ["MAIL_FROM", "Bothways"],
  ["ALLOWED_ORIGINS", "*"],
  ["ALLOWED_ORIGINS", "https://app.example.com/"],
  ["TRUSTED_PROXIES", "true"],
  ["WEB_DIR", "no-such-directory"],
  ["TERMS_URL", "javascript:alert(1)"],
  ["APPLE_PRIVATE_KEY", "AuthKey.p8"],
])("%s=%s is refused by name", (name, value) => {
  expect(() => parseWith({ [name]: value })).toThrow(`  ${name} must `);
});

test("the report does not quote a value", () => {
  expect(() => parseWith({ SECRET_KEY: "hunter2" })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining("hunter2") }),
  );
});

test.each([
  ["S3_BUCKET", "S3_SECRET_ACCESS_KEY"],
  ["APPLE_TEAM_ID", "APPLE_PRIVATE_KEY"],
])("%s without %s is refused", (setName, missingName) => {
  expect(() => parseWith({ [setName]: "value" })).toThrow(
    `${missingName} must be set together with ${setName}`,
  );
});

test("a list is split on commas and trimmed", () => {
  expect(parseWith({ TRUSTED_PROXIES: "loopback, 192.0.2.0/24" }).TRUSTED_PROXIES).toEqual([
    "loopback",
    "192.0.2.0/24",
  ]);
});

test("PUBLIC_URL loses its trailing slash", () => {
  expect(parseWith({ PUBLIC_URL: "https://example.com/" }).PUBLIC_URL).toBe("https://example.com");
});

test("an Apple key quoted over several lines of a .env is accepted", () => {
  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const pem = privateKey.export({ type: "pkcs8", format: "pem" });

  const { apple } = parseWith(
    parseEnv(
      `APPLE_CLIENT_ID=client\nAPPLE_TEAM_ID=team\nAPPLE_KEY_ID=key\nAPPLE_PRIVATE_KEY="${pem}"`,
    ),
  );

  expect(apple).toEqual({ clientId: "client", teamId: "team", keyId: "key", privateKey: pem });
});
