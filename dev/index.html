<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Handback</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main id="root"></main>
    <div id="announcement" role="status"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
