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
        position: relative;
        display: flex;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        outline: 1px solid #1e1e25;
      }
      /* A phone has no permanent scroll bars and no focus ring around a text field. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* On a phone, nested text of another size does not make its line taller. */
      [dir='auto'] > span {
        line-height: 0 !important;
      }
      /* A multiline field grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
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
        width: 25px !important;
        height: 25px !important;
        top: 3px !important;
        left: 3px !important;
        margin: 0 !important;
        box-shadow: none !important;
      }
      div:has(> input[role='switch']:checked) > div:nth-child(2) {
        left: 23px !important;
        background: #000 !important;
      }
    </style>
    <script>
      // In a wide window the app gets a phone-sized column, and must measure that column.
      Object.defineProperty(visualViewport, 'width', {
        get: () => document.getElementById('root').clientWidth,
      });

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
