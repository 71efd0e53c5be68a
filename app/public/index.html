<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f5f0fa" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#141217" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Community Warning Map</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f5f0fa;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #141217;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Community Warning Map needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
