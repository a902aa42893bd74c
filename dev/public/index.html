<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
        background: #0a0a0a;
        color-scheme: dark;
        /* Unhinted glyph positions, as on a phone. */
        text-rendering: geometricPrecision;
      }
      #root {
        display: flex;
      }
      /* A phone's scroll indicators take no space. */
      * {
        scrollbar-width: none;
      }
      /* Matches the `hangul-word` line break strategy of the app's text on iOS. */
      :lang(ko) {
        word-break: keep-all;
      }
      button,
      input,
      textarea {
        text-rendering: inherit;
      }
      /* A phone marks the focused text field with its caret alone. */
      input,
      textarea {
        outline: none;
      }

      /*
       * A covered screen keeps its layout on a phone. The browser's stack navigator removes it
       * with `display: none`, where a virtualised list measures every row as 0 and mounts them all.
       */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
        opacity: 0;
      }

      /*
       * A desktop browser has no safe area, so these rules pad the element that SafeAreaProvider
       * measures. The default is a small phone or a tablet.
       */
      body > [style*='safe-area-inset'] {
        padding: var(--safe-area, 20px 0 0) !important;
      }
      @media (max-width: 599px) and (min-height: 700px) {
        body {
          --safe-area: 47px 0 34px;
        }
      }
      @media (min-width: 600px) and (max-height: 599px) {
        body {
          --safe-area: 0 47px 21px;
        }
      }
      @media (min-width: 600px) and (min-height: 600px) {
        body {
          --safe-area: 24px 0 20px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
