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
      /* A drop of water until the app has come, which takes a while on a weak signal. */
      #root:empty::before {
        content: '';
        width: 64px;
        height: 64px;
        margin: auto;
        border-radius: 4px 50% 50%;
        background: #c8f000;
        transform: rotate(45deg);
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
