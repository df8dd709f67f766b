<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cuepin</title>
    <link rel="icon" href="/icon/32.png" />
    <link rel="stylesheet" href="../pages/page.css" />
  </head>
  <body>
    <script type="module" src="../pages/library.tsx"></script>
  </body>
</html>
