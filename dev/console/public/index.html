<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tuckaway development console</title>
    <link rel="icon" href="/dev/icon.svg" />
    <link rel="stylesheet" href="/dev/page.css" />
    <link rel="stylesheet" href="/dev/chat.css" />
    <script defer src="/dev/console.js"></script>
  </head>
  <body></body>
</html>
