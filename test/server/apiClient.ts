import {
  buildRoutePath,
  type RouteName,
  type RouteResponse,
  routes,
} from "@bothways/core/contract/routes";

type RequestParts = {
  params?: Record<string, unknown>;
  query?: Record<string, string>;
  body?: unknown;
};

/** A client that sends any value, valid or not, to a route of the contract. */
export const createApiClient = (baseUrl: string, token?: string) => {
  const sendRequest = async (name: RouteName, { params, query, body }: RequestParts = {}) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(
      `${baseUrl}${buildRoutePath(name, params)}?${new URLSearchParams(query)}`,
      {
        method: routes[name].method.toUpperCase(),
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(isJson && { "Content-Type": "application/json" }),
        },
        body: isJson ? JSON.stringify(body) : body,
        redirect: "manual",
      },
    );
    const text = await response.text();
    const hasJsonBody = response.headers.get("Content-Type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: hasJsonBody ? JSON.parse(text) : text,
    };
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
  form.append("file", new Blob([bytes]), fileName);
  return form;
};
