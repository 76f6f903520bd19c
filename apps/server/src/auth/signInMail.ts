import { SIGN_IN_LIFETIME_MINUTES } from "@bothways/core/limits";

import { html } from "../lib/html";
import type { Mail } from "../lib/mailer";

const FOOTER = `The link and the code work once, for ${SIGN_IN_LIFETIME_MINUTES} minutes. If you didn't ask to sign in, you can ignore this e-mail.`;

export const buildSignInMail = ({
  email,
  link,
  code,
}: {
  email: string;
  link: string;
  code: string;
}): Mail => ({
  to: email,
  subject: "Sign in to Bothways",
  text: `Open this link on your phone to sign in to Bothways:\n\n${link}\n\nOr enter this code in the app: ${code}\n\n${FOOTER}\n`,
  html: html`<div
    style="max-width: 420px; margin: 0 auto; padding: 32px 16px; font: 16px/1.5 system-ui, sans-serif"
  >
    <h1 style="font-size: 24px">Sign in to Bothways</h1>
    <p>
      <a
        href="${link}"
        style="display: block; padding: 12px; border-radius: 8px; background: #171717; color: #fafafa; text-align: center; text-decoration: none"
        >Sign in</a
      >
    </p>
    <p>Or enter this code in the app:</p>
    <p style="font-size: 32px; font-weight: 700; letter-spacing: 6px">${code}</p>
    <p style="color: #666666; font-size: 14px">${FOOTER}</p>
  </div>`.markup,
});
