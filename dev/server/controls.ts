import { parseInput } from "@bothways/core/contract/parseInput";
import { handleError } from "@bothways/server/http/errors";
import { createRequestLog } from "@bothways/server/http/requestLog";
import { html } from "@bothways/server/lib/html";
import { renderPage } from "@bothways/server/lib/htmlPage";
import { waitForDueJobs } from "@bothways/test/server/jobs";
import { createReceipt } from "@bothways/test/standIns/receipts";
import cors from "cors";
import express, { json, Router } from "express";
import { z } from "zod";

import {
  clockSchema,
  CONTROLS_PATH,
  purchaseOutcomeSchema,
  receiptRequestSchema,
} from "../controlSchemas";
import type { Backend } from "./backend";

const mailQuerySchema = z.object({ to: z.string().optional() });
const noticeQuerySchema = z.object({ token: z.string() });

const LEGAL_PAGE = renderPage({
  title: "Terms and Privacy",
  description: "A local stand-in.",
  content: html`<p>A production server links to its TERMS_URL and PRIVACY_URL.</p>`,
});

const createControlRouter = ({ context, mailbox, purchases, pushRecorder, setTime }: Backend) =>
  Router()
    .get("/clock", (_request, response) => {
      response.json({ now: context.clock.now() });
    })
    .post("/clock", async (request, response) => {
      await setTime(parseInput(clockSchema, request.body).now);
      response.sendStatus(204);
    })
    .get("/mail", (request, response) => {
      response.json(mailbox.listMails(parseInput(mailQuerySchema, request.query).to));
    })
    .get("/notices", async (request, response) => {
      const { token } = parseInput(noticeQuerySchema, request.query);
      await waitForDueJobs(context);
      response.json(pushRecorder.listNotices(token));
    })
    .post("/receipts", (request, response) => {
      const { expiresAt } = parseInput(receiptRequestSchema, request.body);
      response.json({ receipt: createReceipt(expiresAt) });
    })
    .get("/legal", (_request, response) => {
      response.send(LEGAL_PAGE);
    })
    .get("/purchase-outcome", (_request, response) => {
      response.json({ outcome: purchases.outcome });
    })
    .post("/purchase-outcome", (request, response) => {
      purchases.outcome = parseInput(purchaseOutcomeSchema, request.body).outcome;
      response.sendStatus(204);
    });

/** Returns the API with the development controls mounted beside it. */
export const createControlledApi = (backend: Backend) =>
  express()
    .disable("x-powered-by")
    .disable("etag")
    .use(
      CONTROLS_PATH,
      createRequestLog(backend.context.logger),
      cors({ origin: backend.context.settings.allowedOrigins ?? [] }),
      json(),
      createControlRouter(backend),
      handleError,
    )
    .use(backend.api);
