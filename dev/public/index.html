<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Findling</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        position: relative;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        overflow: clip;
        background: #fafafa;
        user-select: none;
      }
      #ar-controls {
        position: absolute;
        inset: 0;
        display: flex;
        pointer-events: none;
      }
      /* Touch coordinates are relative to the page, which is wider than the app on a desktop. */
      [data-testid='double-tap-blocker'] {
        position: fixed !important;
      }
      /* Gesture Handler stops a browser from scrolling under a detector. A phone scrolls there. */
      [data-testid='tray-tile'] {
        touch-action: pan-x !important;
      }
      @media (orientation: landscape) {
        [data-testid='tray-tile'] {
          touch-action: pan-y !important;
        }
      }
      /* react-native-web ignores `thumbColor` while a switch is on. A phone applies it. */
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
      /* The Lottie player keeps its canvas's pixel size, which a rotation would stretch. */
      canvas {
        object-fit: contain;
      }
      /* A mouse would otherwise drag the image itself, which cancels the gesture. */
      img {
        pointer-events: none;
      }
      /* A wide desktop window shows the app at phone size. */
      @media (min-width: 600px) and (not (pointer: coarse)) {
        html {
          width: 390px;
          height: min(844px, 100vh);
          margin: max(0px, 50vh - 422px) auto 0;
          background: #dcdbd7;
        }
        #root {
          border-radius: 28px;
          box-shadow: 0 12px 48px #00000033;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="ar-controls"></div>
  </body>
</html>
