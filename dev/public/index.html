<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #000;
      }
      #root {
        display: flex;
      }
      /* A phone has no permanent scroll bars and no focus ring around a text field. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* react-native-web draws a small Material switch; these rules give it the iOS shape. */
      div:has(> input[role='switch']) {
        width: 51px !important;
        height: 31px !important;
      }
      div:has(> input[role='switch']) > div:nth-child(1) {
        height: 100% !important;
        border-radius: 16px !important;
      }
      div:has(> input[role='switch']) > div:nth-child(2) {
        width: 27px !important;
        height: 27px !important;
        left: 2px !important;
        margin: 0 !important;
        box-shadow: none !important;
      }
      div:has(> input[role='switch']:checked) > div:nth-child(2) {
        left: 22px !important;
        background: #f4f2ee !important;
      }
    </style>
    <script>
      // A browser rejects playback that starts before the first click or stops while it loads,
      // and expo-audio leaves that promise unhandled.
      addEventListener('unhandledrejection', (event) => {
        if (!(event.reason instanceof DOMException && event.reason.message.includes('play()')))
          return;
        event.preventDefault();
        event.stopImmediatePropagation();
      });
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
