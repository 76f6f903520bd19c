import { SIGN_IN_LIFETIME_MINUTES } from "@bothways/core/limits";

import { html } from "../lib/html";
import type { Mail } from "../lib/mailer";

type SignInMailFields = { email: string; link: string; code: string };

const SUBJECT = "Sign in to Bothways";
const FOOTER = `The link and the code work once, for ${SIGN_IN_LIFETIME_MINUTES} minutes. If you didn't ask to sign in, you can ignore this e-mail.`;

// Many mail clients drop style sheets and SVG. Styles are therefore inline, text keeps the client's
// colour, and each fill suits both a light and a dark background.
const renderMailHtml = ({ link, code }: SignInMailFields) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${SUBJECT}</title>
      </head>
      <body>
        <div
          style="max-width: 420px; margin: 0 auto; padding: 40px 8px; font: 16px/1.5 system-ui, sans-serif; text-align: center"
        >
          <div style="font-size: 0">
            <span
              style="display: inline-block; width: 32px; height: 32px; margin: 0 3px 7px 0; border-radius: 2px; background: #5fd0c5"
            ></span>
            <span
              style="display: inline-block; width: 32px; height: 32px; border-radius: 2px; background: #ffa38f"
            ></span>
          </div>
          <h1 style="margin: 16px 0 24px; font-size: 24px; font-weight: 600">${SUBJECT}</h1>
          <a
            href="${link}"
            style="display: block; padding: 12px; border-radius: 8px; background: #5fd0c5; color: #0a0a0a; font-weight: 600; text-decoration: none"
            >Sign in</a
          >
          <p style="margin: 32px 0 0">Or enter this code in the app:</p>
          <p style="margin: 4px 0 32px; font-size: 32px; font-weight: 700; letter-spacing: 6px">
            ${code}
          </p>
          <p style="margin: 0; font-size: 14px; opacity: 0.7">${FOOTER}</p>
        </div>
      </body>
    </html>`.markup;

export const buildSignInMail = (fields: SignInMailFields): Mail => ({
  to: fields.email,
  subject: SUBJECT,
  text: `Open this link on your phone to sign in to Bothways:\n\n${fields.link}\n\nOr enter this code in the app: ${fields.code}\n\n${FOOTER}\n`,
  html: renderMailHtml(fields),
});
