import { APP_PATHS, APP_URL_PREFIX } from "@bothways/core/appLinks";
import { inviteCodeSchema } from "@bothways/core/contract/couples";

import type { ServerSettings } from "../context";
import { html } from "../lib/html";
import { renderPage } from "../lib/htmlPage";

type LinkPage = { title: string; description: string; appPath?: string; code?: string };

const INCOMPLETE_LINK_TITLE = "This link is incomplete";

const STYLE = html`<style>
  .code {
    margin-bottom: 24px;
    padding: 16px;
    border-radius: 16px;
    background: var(--fill);
    font-size: 32px;
    font-weight: 700;
    letter-spacing: 6px;
    text-align: center;
    user-select: all;
  }
</style>`;

// These pages have no script and no redirect, so a mail scanner that loads one changes nothing.
const renderLinkPage = ({ webAppUrl }: ServerSettings, { appPath, code, ...heading }: LinkPage) =>
  renderPage({
    ...heading,
    style: STYLE,
    content: html`${code && html`<p class="code">${code}</p>`}
      <a class="button primary" href="${APP_URL_PREFIX}${appPath}">Open the app</a>
      ${webAppUrl && html`<a class="button" href="${webAppUrl}/${appPath}">Continue in this browser</a>`}`,
  });

export const renderSignInPage = (settings: ServerSettings, token: string | undefined) => {
  if (!token) {
    const description = "Enter the code from the e-mail in the app instead.";
    return renderLinkPage(settings, { title: INCOMPLETE_LINK_TITLE, description });
  }
  return renderLinkPage(settings, {
    title: "Sign in to Bothways",
    description: "Not on your phone? Enter the code from the e-mail in the app instead.",
    appPath: `${APP_PATHS.signIn}?${new URLSearchParams({ token })}`,
  });
};

export const renderInvitePage = (settings: ServerSettings, rawCode: string | undefined) => {
  const code = inviteCodeSchema.safeParse(rawCode).data;
  if (!code) {
    const description = "Ask your partner for their code, and enter it in the app.";
    return renderLinkPage(settings, { title: INCOMPLETE_LINK_TITLE, description });
  }
  return renderLinkPage(settings, {
    title: "Join your partner on Bothways",
    description: "Your own goals. Each other's company. Here is your invite code.",
    appPath: `${APP_PATHS.join}?code=${code}`,
    code,
  });
};
