import { errorResponseSchema } from "@bothways/core/contract/fields";
import type { RouteDefinition } from "@bothways/core/contract/route";
import {
  buildRoutePath,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
  routes,
} from "@bothways/core/contract/routes";
import { ApiError, type ErrorCode, ERRORS } from "@bothways/core/errors";
import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";

import { ConnectionError } from "@/lib/errors";

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

type ApiClientOptions = {
  baseUrl: string;
  token?: string;
  onSignInRequired?: () => void;
  /** Called after each request with whether the server itself answered. */
  onReachability?: (isReachable: boolean) => void;
};

type RequestParts = { params?: Record<string, unknown>; query?: object; body?: unknown };

const isErrorCode = (code: string): code is ErrorCode => code in ERRORS;

const readError = ({ data, headers, status }: AxiosResponse) => {
  const error = errorResponseSchema.safeParse(data).data?.error;
  if (!error) return new ConnectionError();
  // A newer server may use a code that this version of the app does not know.
  const fallbackCode = status === 429 || status >= 500 ? "internal" : "invalidInput";
  const retryAfterSeconds = Number(headers["retry-after"]) || undefined;
  return new ApiError(isErrorCode(error.code) ? error.code : fallbackCode, {
    ...error,
    retryAfterSeconds,
  });
};

/** The typed client of the contract. A reply counts only if its status and body both match the route. */
export const createApiClient = ({
  baseUrl,
  token,
  onSignInRequired,
  onReachability,
}: ApiClientOptions) => {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const http = axios.create({
    baseURL: baseUrl,
    headers,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  let requestCount = 0;
  let latestReportedRequest = 0;

  // A request that times out says nothing about the connection once a later one has been answered.
  const reportReachability = (requestNumber: number, isReachable: boolean) => {
    if (requestNumber < latestReportedRequest) return;
    latestReportedRequest = requestNumber;
    onReachability?.(isReachable);
  };

  const sendRequest = async <Name extends RouteName>(
    name: Name,
    parts: RequestParts,
    config?: AxiosRequestConfig,
  ) => {
    const route: RouteDefinition = routes[name];
    const requestNumber = ++requestCount;
    const response = await http
      .request({
        method: route.method,
        url: buildRoutePath(name, parts.params),
        params: parts.query,
        data: parts.body,
        ...config,
      })
      .catch((cause: unknown) => {
        if (!axios.isCancel(cause)) reportReachability(requestNumber, false);
        throw new ConnectionError(cause);
      });

    const body = route.response?.safeParse(response.data);
    const error =
      response.status === (route.status ?? 200) && !body?.error ? null : readError(response);
    reportReachability(requestNumber, !(error instanceof ConnectionError));
    if (error instanceof ApiError && error.code === "signInRequired") onSignInRequired?.();
    if (error) throw error;
    return body?.data as RouteResponse<Name>;
  };

  return {
    request: <Name extends RouteName>(
      name: Name,
      parts: RouteRequest<Name>,
      signal?: AbortSignal,
    ) => sendRequest(name, parts as RequestParts, { signal }),
    uploadMedia: (form: FormData, onProgress: (fraction: number) => void) =>
      sendRequest(
        "uploadMedia",
        { body: form },
        {
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({ progress = 0 }) => onProgress(progress),
        },
      ),
    /** The address and headers of a route whose response is streamed, which axios cannot do on a phone. */
    describeStream: (name: "streamEvents" | "downloadExport") => ({
      url: `${baseUrl}${routes[name].path}`,
      headers,
    }),
  };
};

export type ApiClient = ReturnType<typeof createApiClient>;
