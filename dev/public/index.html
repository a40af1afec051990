<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      /* The same width as WIDE_WINDOW_WIDTH in DevRoot.tsx. */
      @media (min-width: 900px) {
        body {
          background: light-dark(#dfe3ee, #05080f);
        }

        /* React Native for Web appends each modal to the body, so those get the frame's box too. */
        #phone,
        body > div:has([aria-modal]) {
          position: fixed;
          top: 50%;
          left: 40px;
          width: 390px;
          height: min(844px, 100% - 32px);
          transform: translateY(-50%);
          border-radius: 36px;
          overflow: clip;
        }
        #phone {
          box-shadow:
            0 0 0 1px #8792ad55,
            0 20px 50px #0b122233;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
