<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Bothways</title>
    <link rel="icon" href="/favicon.svg" />
  </head>
  <body class="bg-muted text-sm text-foreground antialiased dark:bg-background">
    <script type="module" src="/main.tsx"></script>
  </body>
</html>
