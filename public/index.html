<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="strict-origin" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #f4f1f3;
        word-break: keep-all;
      }
      /* At a desk, the app keeps the width of a large phone. */
      #root {
        display: flex;
        height: 100%;
        max-width: 480px;
        margin: 0 auto;
        background: #fff;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
