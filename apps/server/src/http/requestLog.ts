import { randomUUID } from "node:crypto";

import type { Request, Response } from "express";
import type { Logger } from "pino";
import { pinoHttp } from "pino-http";

import { serializeError } from "../lib/logger";

// The route's template stands in for the URL, which can hold a sign-in token or a signature.
const summarizeExchange = (
  request: Request,
  response: Response,
  { responseTime }: { responseTime: number },
) => ({
  method: request.method,
  route: request.route?.path,
  status: response.statusCode,
  durationMs: responseTime,
});

export const createRequestLog = (logger: Logger) =>
  pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    // pino-http serialises `req`, socket and all, for a child logger that the quiet options never use.
    serializers: { err: serializeError, req: () => undefined },
    customAttributeKeys: { reqId: "requestId" },
    genReqId: (_request, response) => {
      const requestId = randomUUID();
      response.setHeader("X-Request-Id", requestId);
      return requestId;
    },
    customSuccessObject: summarizeExchange,
    customErrorObject: (request, response, _error, fields) =>
      summarizeExchange(request, response, fields),
  });
