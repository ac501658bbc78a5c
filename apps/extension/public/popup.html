<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Tuckaway</title>
    <!-- A script after a stylesheet waits for that stylesheet. -->
    <script src="startSave.js"></script>
    <link rel="stylesheet" href="theme.css" />
    <link rel="stylesheet" href="styles.css" />
    <script defer src="popup.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
