import { create } from "axios";

import { CONTROLS_PATH } from "../controlSchemas";

const REQUEST_TIMEOUT_MS = 10_000;

/** Empty in a browser, where the API is at the page's own origin. */
export const apiUrl: string = process.env.EXPO_PUBLIC_API_URL ?? "";

export const controlClient = create({
  baseURL: `${apiUrl}${CONTROLS_PATH}`,
  timeout: REQUEST_TIMEOUT_MS,
});
