import escapeHtml from "escape-html";

type Html = { readonly markup: string };

type HtmlValue = Html | Html[] | string | number | null | undefined | false;

const renderValue = (value: HtmlValue): string => {
  if (value === null || value === undefined || value === false) return "";
  if (Array.isArray(value)) return value.map(renderValue).join("");
  return typeof value === "object" ? value.markup : escapeHtml(String(value));
};

/** A template tag that escapes every interpolated value except the results of other `html` templates. */
export const html = (strings: TemplateStringsArray, ...values: HtmlValue[]): Html => ({
  markup: String.raw({ raw: strings }, ...values.map(renderValue)),
});

/** Renders a self-contained page, with no script, in the app's light and dark colours. */
export const renderPage = ({ title, content }: { title: string; content: Html }) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title}</title>
        <style>
          :root {
            color-scheme: light dark;
            --background: #fff;
            --foreground: #0a0a0a;
            --muted: #666;
            --border: #e5e5e5;
            --first: #5fd0c5;
            --second: #ffa38f;
          }
          @media (prefers-color-scheme: dark) {
            :root {
              --background: #0a0a0a;
              --foreground: #fafafa;
              --muted: #a1a1a1;
              --border: #262626;
              --first: #1d756e;
              --second: #a8432e;
            }
          }
          body {
            margin: 0;
            background: var(--background);
            color: var(--foreground);
            font:
              16px/1.5 system-ui,
              sans-serif;
          }
          main {
            max-width: 520px;
            margin: 0 auto;
            padding: 64px 16px;
          }
          h1 {
            margin: 24px 0 4px;
            font-size: 24px;
          }
          h2 {
            margin: 40px 0 8px;
            font-size: 18px;
          }
          p {
            margin: 4px 0;
            overflow-wrap: anywhere;
          }
          article {
            padding: 12px 0;
            border-top: 1px solid var(--border);
          }
          img {
            max-width: 100%;
            max-height: 360px;
            border-radius: 8px;
          }
          .user-text {
            white-space: pre-wrap;
          }
          .muted {
            color: var(--muted);
            font-size: 14px;
          }
          .logo {
            width: 40px;
            height: 40px;
            border-radius: 2px;
            background: var(--first);
            box-shadow: 44px 8px var(--second);
          }
          .button {
            display: block;
            margin-top: 16px;
            padding: 12px;
            border: 1px solid var(--border);
            border-radius: 8px;
            color: inherit;
            font-weight: 500;
            text-align: center;
            text-decoration: none;
          }
          .primary {
            background: var(--foreground);
            color: var(--background);
          }
        </style>
      </head>
      <body>
        <main>
          <div class="logo"></div>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`.markup;
