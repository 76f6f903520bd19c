import { device } from "../device";

/** The session succeeds only if the page redirects to an address that starts with `returnUrl`. */
export const openAuthSessionAsync = async (startUrl: string, returnUrl: string) => {
  const url = device.visitAuthPage(startUrl);
  return url?.startsWith(returnUrl) ? { type: "success", url } : { type: "cancel" };
};
