import { type Html, html } from "./html";

const BASE_STYLE = html`<style>
  :root {
    color-scheme: light dark;
    --background: #fff;
    --foreground: #0a0a0a;
    --muted: #666;
    --fill: #f5f5f5;
    --border: #e5e5e5;
    --first: #5fd0c5;
    --second: #ffa38f;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0a0a0a;
      --foreground: #fafafa;
      --muted: #a1a1a1;
      --fill: #262626;
      --border: #333;
      --first: #1d756e;
      --second: #a8432e;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    max-width: 552px;
    margin: 0 auto;
    padding: 72px 16px;
    background: var(--background);
    color: var(--foreground);
    font-family: system-ui, sans-serif;
    line-height: 1.5;
    overflow-wrap: anywhere;
  }
  header {
    margin-bottom: 32px;
    text-align: center;
    text-wrap: balance;
  }
  h1 {
    margin: 16px 0 4px;
    font-size: 24px;
    font-weight: 600;
    line-height: 1.25;
  }
  .muted {
    color: var(--muted);
  }
  .button {
    display: block;
    width: 100%;
    margin-top: 8px;
    padding: 12px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: none;
    color: inherit;
    font: inherit;
    font-weight: 500;
    text-align: center;
    text-decoration: none;
  }
  .button:active {
    opacity: 0.7;
  }
  .primary {
    border-color: transparent;
    background: var(--foreground);
    color: var(--background);
  }
</style>`;

const LOGO = html`<svg width="116" height="68" aria-hidden="true">
  <rect width="56" height="56" rx="2" fill="var(--first)" />
  <rect x="60" y="12" width="56" height="56" rx="2" fill="var(--second)" />
  <g
    fill="none"
    stroke="currentColor"
    stroke-width="2"
    stroke-linecap="round"
    stroke-linejoin="round"
  >
    <path d="M20 29l5 5 11-12" />
    <path d="M88 49l-8.5-8.5a5.5 5.5 0 1 1 8.5-7a5.5 5.5 0 1 1 8.5 7z" />
  </g>
</svg>`;

type Page = { title: string; description: string; content: Html; style?: Html };

/** Renders a self-contained page, with no script, in the app's light and dark colours. */
export const renderPage = ({ title, description, content, style }: Page) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title}</title>
        ${BASE_STYLE} ${style}
      </head>
      <body>
        <header>
          ${LOGO}
          <h1>${title}</h1>
          <p class="muted">${description}</p>
        </header>
        <main>${content}</main>
      </body>
    </html>`.markup;
