import { randomBytes } from "node:crypto";

import { parseInput } from "@bothways/core/contract/parseInput";
import { timezoneSchema } from "@bothways/core/contract/timezone";
import { requestSignInEmail } from "@bothways/server/auth/emailSignIn";
import { json, Router } from "express";
import { z } from "zod";

import { DEMO_EMAILS, ensureDemoCouple } from "../demo/demoCouple";
import type { PhoneUrls } from "../pageContract";
import type { Backend } from "../server/backend";
import { omitSignInLimits } from "../server/rateLimits";
import { resetBackend } from "../server/resetBackend";
import { readPageState } from "./pageState";
import { buildClearStorageUrl, type PhoneTracker } from "./phones";

const demoRequestSchema = z.object({ timezone: timezoneSchema });

const createUnusedEmail = () => `new-${randomBytes(3).toString("hex")}@demo.example`;

/** The routes that only the development page calls. */
export const createPageControlRouter = (backend: Backend, phones: PhoneTracker) => {
  const sendSignInLink = async (origin: string, email: string) => {
    phones.originsByEmail.set(email, origin);
    await requestSignInEmail(omitSignInLimits(backend.context), { email, ip: "127.0.0.1" });
    return backend.mailbox.listMails(email)[0]?.link;
  };

  /** Each phone starts with empty storage, signed in as the address at its index in `emails` if there is one. */
  const preparePhoneUrls = async (emails: readonly string[]) => {
    const urls: PhoneUrls = {};
    for (const [index, origin] of phones.origins.entries()) {
      const email = emails[index];
      urls[origin] = buildClearStorageUrl(origin, email && (await sendSignInLink(origin, email)));
    }
    return urls;
  };

  return Router()
    .get("/page-state", async (_request, response) => {
      response.json(await readPageState(backend, phones));
    })
    .post("/demo-couple", json(), async (request, response) => {
      await ensureDemoCouple(backend, parseInput(demoRequestSchema, request.body).timezone);
      response.json(await preparePhoneUrls(DEMO_EMAILS));
    })
    .post("/new-users", async (_request, response) => {
      response.json(await preparePhoneUrls(phones.origins.map(createUnusedEmail)));
    })
    .delete("/data", async (_request, response) => {
      await resetBackend(backend);
      response.json(await preparePhoneUrls([]));
    });
};
