<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Tuckaway</title>
    <link rel="stylesheet" href="theme.css" />
    <link rel="stylesheet" href="styles.css" />
    <script type="module" src="popup.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
