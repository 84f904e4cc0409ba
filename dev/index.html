<!doctype html>
<html lang="ru">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Десятка</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="preload" as="font" href="/Montserrat-Medium.ttf" crossorigin />
    <link rel="preload" as="font" href="/Montserrat-SemiBold.ttf" crossorigin />
    <link rel="preload" as="font" href="/Montserrat-Bold.ttf" crossorigin />
    <style>
      @font-face {
        font-family: Montserrat-Medium;
        src: url(/Montserrat-Medium.ttf);
      }
      @font-face {
        font-family: Montserrat-SemiBold;
        src: url(/Montserrat-SemiBold.ttf);
      }
      @font-face {
        font-family: Montserrat-Bold;
        src: url(/Montserrat-Bold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        color-scheme: light dark;
      }
      #root {
        display: flex;
        overflow: hidden;
        border-radius: inherit;
      }
      * {
        scrollbar-width: none;
      }
      /* Stands in for the phone's text size setting. */
      [dir='auto'] {
        zoom: var(--font-scale);
      }
      /* A covered screen keeps its size, as on a phone, or its list would measure every row as 0. */
      #root div[style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
        pointer-events: none;
      }
      aside {
        display: none;
      }
      @media (min-width: 1100px) {
        html {
          display: grid;
          place-items: center;
          grid-template-rows: 100%;
          background: light-dark(#d9d9df, #2a2a30);
        }
        body {
          width: 390px;
          height: min(844px, 100% - 32px);
          border-radius: 28px;
          /* Keeps dialogs, which are fixed to the window, inside the phone. */
          transform: translateZ(0);
        }
        body::after {
          content: '';
          position: absolute;
          inset: 0;
          z-index: 10000;
          border-radius: inherit;
          box-shadow: 0 0 0 12px #000;
          pointer-events: none;
        }
        aside {
          display: block;
          position: absolute;
          top: 0;
          left: calc(100% + 40px);
          width: 300px;
          font: 14px/1.6 monospace;
        }
        aside p {
          display: flex;
          flex-wrap: wrap;
          column-gap: 1ch;
        }
        aside [aria-current='true'] {
          color: inherit;
          font-weight: bold;
          text-decoration: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/app.js"></script>
  </body>
</html>
