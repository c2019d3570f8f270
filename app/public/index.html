<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0A0A0F" />
    <meta name="color-scheme" content="dark" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icons/192.png" />
    <title>Private Driver</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        background: #0a0a0f;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      ::selection {
        background: #c9a84c;
        color: #000;
      }
      :focus-visible {
        outline: 2px solid #e8c76b;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Private Driver needs JavaScript. <span lang="it">Serve JavaScript.</span></noscript>
    <div id="root"></div>
  </body>
</html>
