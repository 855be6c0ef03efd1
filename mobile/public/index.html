<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: rgb(var(--page));
        /* Korean wraps between words, as it does on a phone. */
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      /* A word wider than its line breaks, as it does on a phone, instead of widening its box. */
      #root [dir='auto'] {
        overflow-wrap: anywhere;
      }
      /*
       * The router takes a covered screen out of the layout. Its lists would then measure every
       * row as 0 high, mount them all and lose their place, so it is only left undrawn.
       * Unlike `visibility`, this property is not inherited, so no row is styled again.
       */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }
      /*
       * It only puts a closed tab behind the open one, where the Tab key would still reach it.
       * A selector on an ancestor's `style` would restyle a list's icons whenever the list grows.
       */
      #root [aria-hidden='true'][style*='contain: strict'] {
        content-visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Profile Chat needs JavaScript. 프로필챗을 쓰려면 JavaScript를 켜 주세요.</noscript>
    <div id="root"></div>
  </body>
</html>
