import { html, type Html } from '@thrum/core/html';

export function renderLayout(title: string, content: Html): string {
  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="color-scheme" content="light dark" />
          <title>${title} · Thrum</title>
          <link rel="icon" href="assets/logo.svg" />
          <link rel="stylesheet" href="assets/tokens.css" />
          <link rel="stylesheet" href="assets/page.css" />
          <script type="module" src="assets/page.js"></script>
        </head>
        <body>
          <header><img src="assets/logo.svg" alt="" width="36" height="36" />Thrum</header>
          <main>${content}</main>
          <footer>For veterinary professionals. Dogs only.</footer>
        </body>
      </html>`,
  );
}
