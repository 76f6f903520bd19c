import { APP_PATHS, APP_URL_PREFIX } from "@bothways/core/appLinks";
import { inviteCodeSchema } from "@bothways/core/contract/couples";

import type { ServerSettings } from "../context";
import { html, renderPage } from "../lib/html";

type LinkPage = { title: string; description: string; appPath: string };

// These pages have no script and no redirect, so a mail scanner that loads one changes nothing.
const renderLinkPage = ({ webAppUrl }: ServerSettings, { title, description, appPath }: LinkPage) =>
  renderPage({
    title,
    content: html`<p class="muted">${description}</p>
      <a class="button primary" href="${APP_URL_PREFIX}${appPath}">Open the app</a>
      ${webAppUrl && html`<a class="button" href="${webAppUrl}/${appPath}">Continue in this browser</a>`}`,
  });

export const renderSignInPage = (settings: ServerSettings, token = "") =>
  renderLinkPage(settings, {
    title: "Sign in to Bothways",
    description: "Not on your phone? Enter the code from the e-mail in the app instead.",
    appPath: `${APP_PATHS.signIn}?${new URLSearchParams({ token })}`,
  });

export const renderInvitePage = (settings: ServerSettings, rawCode: string | undefined) => {
  const code = inviteCodeSchema.safeParse(rawCode).data;
  return renderLinkPage(settings, {
    title: "Join your partner on Bothways",
    description: code
      ? `Your invite code is ${code}.`
      : "This link is incomplete. Ask your partner for their code.",
    appPath: code ? `${APP_PATHS.join}?code=${code}` : "",
  });
};
