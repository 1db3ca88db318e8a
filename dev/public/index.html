<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #dedad2;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #08090d;
        }
      }
      /* As wide as a large phone. The transform keeps modals inside the body too. */
      body {
        max-width: 430px;
        margin: 0 auto !important;
        overflow: hidden;
        transform: translateX(0);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
