<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="manifest.open_at_install" content="false" />
    <meta name="manifest.default_icon" content="icon/32.png" />
    <title>Cuepin</title>
    <link rel="icon" href="/icon/32.png" />
    <link rel="stylesheet" href="../pages/page.css" />
  </head>
  <body>
    <script type="module" src="../pages/library.tsx"></script>
  </body>
</html>
