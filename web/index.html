<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Tagwren</title>
    <meta
      name="description"
      content="Write, preview and learn HTML, CSS and JavaScript, offline."
    />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="" />
    <link rel="icon" href="/icon-192.png" sizes="192x192" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="manifest" href="./manifest.json" vite-ignore />
    <!-- firstPaint.ts -->
    <link rel="stylesheet" href="./shell.css" />
  </head>
  <body>
    <noscript>Tagwren needs JavaScript. Turn it on, then reload.</noscript>
    <div id="root"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
