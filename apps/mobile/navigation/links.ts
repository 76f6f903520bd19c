import { APP_PATHS } from "@bothways/core/appLinks";
import { inviteCodeSchema } from "@bothways/core/contract/couples";

import type { Services } from "@/data/services";

/** Stores what a sign-in or invite link carries. The stack that can act on it picks it up from there. */
export const receiveLink = ({ signInLinkToken, signInProgress }: Services, link: string) => {
  const { host, pathname, searchParams } = new URL(link);
  // `bothways://join` puts the path in the URL's host; a web address puts it in the pathname.
  const segments = [host, ...pathname.split("/")];

  if (segments.includes(APP_PATHS.signIn)) signInLinkToken.setState(searchParams.get("token"));
  if (segments.includes(APP_PATHS.join)) {
    void signInProgress.update({
      inviteCode: inviteCodeSchema.safeParse(searchParams.get("code")).data ?? null,
    });
  }
};
