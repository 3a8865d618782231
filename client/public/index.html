<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f8f5fe;
      }
      #root {
        display: flex;
      }
      #root:empty::before {
        content: '';
        width: 32px;
        height: 32px;
        margin: auto;
        border: 4px solid #efe7fd;
        border-top-color: #7c3bed;
        border-radius: 50%;
        animation: loading 1s linear infinite;
      }
      @keyframes loading {
        to {
          transform: rotate(1turn);
        }
      }
    </style>
  </head>
  <body>
    <noscript>فعّل JavaScript لتشغيل التطبيق. Turn on JavaScript to run the app.</noscript>
    <div id="root"></div>
  </body>
</html>
