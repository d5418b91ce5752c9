<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #f9f9f9;
      }
      #root {
        display: flex;
      }
      /* Until the app has come, which takes a while on a weak signal. */
      #root:empty::before {
        content: '';
        width: 96px;
        height: 96px;
        margin: auto;
        border-radius: 24px;
        background: #c8f000 url('/favicon.ico') center / 48px no-repeat;
        animation: pulse 700ms alternate infinite;
      }
      @keyframes pulse {
        to {
          opacity: 0.4;
        }
      }
    </style>
  </head>
  <body>
    <noscript>请启用 JavaScript。This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
