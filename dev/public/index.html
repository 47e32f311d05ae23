<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Like a phone, the preview does not embolden Inter's separate weights a second time. */
      body {
        overflow: hidden;
        background: black;
        color-scheme: dark;
        font-synthesis: none;
      }
      #root {
        display: flex;
      }
      /* Unlike a phone, react-native-web ignores thumbColor while a Switch is on. */
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }
    </style>
    <script>
      // The document language selects the system font for Chinese and Japanese glyphs.
      document.documentElement.lang = navigator.language;
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
