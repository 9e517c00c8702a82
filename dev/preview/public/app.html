<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Shineproof</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/public/app.css" />
    <link rel="stylesheet" href="/public/systemSheet.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true"></div>
    <div class="home-indicator" aria-hidden="true"></div>
    <script src="/bundle/app.js"></script>
  </body>
</html>
