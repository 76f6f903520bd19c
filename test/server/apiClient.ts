import {
  buildRoutePath,
  type RouteName,
  type RouteResponse,
  routes,
} from "@bothways/core/contract/routes";

export type RequestParts = {
  params?: Record<string, unknown>;
  query?: Record<string, string>;
  body?: unknown;
  headers?: Record<string, string>;
};

const readBody = async (response: Response) => {
  const contentType = response.headers.get("Content-Type") ?? "";
  // An event stream never ends. `openEventStream` reads one.
  if (contentType.includes("event-stream")) return response.body?.cancel();
  const text = await response.text();
  return contentType.includes("json") ? JSON.parse(text) : text;
};

/** A client that sends any value, valid or not, to a route of the contract. */
export const createApiClient = (baseUrl: string, token?: string) => {
  const sendRequest = async (
    name: RouteName,
    { params, query, body, headers }: RequestParts = {},
  ) => {
    const isForm = body instanceof FormData || body instanceof URLSearchParams;
    const isJson = body !== undefined && !isForm;
    const response = await fetch(
      `${baseUrl}${buildRoutePath(name, params)}?${new URLSearchParams(query)}`,
      {
        method: routes[name].method.toUpperCase(),
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(isJson && { "Content-Type": "application/json" }),
          ...headers,
        },
        body: isForm ? body : JSON.stringify(body),
        redirect: "manual",
      },
    );
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  };

  /** `sendRequest` for a call that must succeed: returns the body, or throws. */
  const callRoute = async <Name extends RouteName>(
    name: Name,
    parts?: RequestParts,
  ): Promise<RouteResponse<Name>> => {
    const { status, body } = await sendRequest(name, parts);
    if (status >= 400) throw new Error(`${name} returned ${status}: ${JSON.stringify(body)}`);
    return body;
  };

  return { sendRequest, callRoute };
};

export const createUploadForm = (bytes: Uint8Array, fileName = "photo.jpg") => {
  const form = new FormData();
  form.append("file", new Blob([new Uint8Array(bytes)]), fileName);
  return form;
};
