<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Plumbshot</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        overflow: hidden;
        background: #023047;
      }
      /* Text selection would interrupt drag gestures. */
      body {
        user-select: none;
      }
      #root {
        display: flex;
      }
      .dev-panel {
        position: absolute;
        top: 0;
        left: calc(100% + 32px);
        box-sizing: border-box;
        width: 340px;
        max-height: 100%;
        padding: 4px 16px 16px;
        overflow: auto;
        border-radius: 8px;
        background: #fafaf8;
        color: #023047;
        font:
          13px system-ui,
          sans-serif;
      }
      .dev-panel fieldset {
        display: grid;
        gap: 6px;
        min-width: 0;
        margin: 0 0 8px;
        border: 1px solid #ccd3d7;
      }
      .dev-panel label {
        display: grid;
        grid-template-columns: 110px minmax(0, 1fr);
        align-items: center;
      }

      /* The transform makes the phone frame the containing block of the app's dialogs. */
      @media (min-width: 900px) {
        html {
          display: flex;
          align-items: center;
          justify-content: center;
          background: #ccd3d7;
        }
        body {
          width: 390px;
          height: min(844px, 100% - 32px);
          outline: 8px solid #111;
          transform: translateX(-186px);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
