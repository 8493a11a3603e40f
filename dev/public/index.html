<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Thrum</title>
    <link rel="stylesheet" href="/preview.css" />
    <script src="/vendor/canvaskit.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
