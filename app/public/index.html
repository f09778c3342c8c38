<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#242424" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/app/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <link rel="manifest" href="/app/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      input {
        text-overflow: ellipsis;
      }
      /* Each paragraph takes the direction of its own first letter, as on a phone. */
      [dir='auto'] {
        unicode-bidi: plaintext;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #242424;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Business Phone Chat needs JavaScript. Switch it on, then reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
