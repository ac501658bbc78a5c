<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Tuckaway</title>
    <link rel="stylesheet" href="styles.css" />
    <script defer src="popup.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
