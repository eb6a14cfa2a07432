<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#faf6ee" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0f1626" media="(prefers-color-scheme: dark)" />
    <meta name="description" content="Ask a local, get help at any hour, and keep the city in your pocket." />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <title>Travel Assistant</title>
  </head>
  <body>
    <div id="root"></div>
    <div id="toasts" role="status"></div>
    <div id="news" aria-live="polite"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
