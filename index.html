<!doctype html>
<html lang="zh-CN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>立体几何</title>
    <link rel="icon" href="./assets/icon/favicon.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="stylesheet" href="./web/page.css" />
  </head>
  <body>
    <noscript>请启用 JavaScript 后再使用立体几何。</noscript>
    <div id="root"></div>
    <script type="module" src="./web/main.ts"></script>
  </body>
</html>
