<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Cleanworth</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        color-scheme: light dark;
        background: light-dark(#d5dce6, #26262a);
      }
      /* The transform keeps fixed-position modals inside the phone-wide body. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* The app draws its own focus ring. */
      input,
      textarea {
        outline: none;
      }
      dialog {
        width: 260px;
        padding: 20px;
        border: 0;
        border-radius: 18px;
        background: light-dark(#fff, #2c2c2e);
        font:
          15px/1.4 Inter_400Regular,
          sans-serif;
        overflow-wrap: anywhere;
      }
      dialog::backdrop {
        background: #0007;
      }
      dialog h2 {
        margin: 0 0 8px;
        font:
          17px/1.3 Inter_600SemiBold,
          sans-serif;
      }
      dialog p {
        margin: 0;
        white-space: pre-wrap;
      }
      dialog form {
        display: flex;
        flex-wrap: wrap;
        justify-content: end;
        margin: 8px -8px -8px;
      }
      dialog button {
        min-height: 44px;
        padding: 0 10px;
        border: 0;
        background: none;
        color: light-dark(#1d4ed8, #7db0ff);
        font:
          15px Inter_600SemiBold,
          sans-serif;
        cursor: pointer;
      }
      dialog input {
        font: inherit;
      }
      dialog iframe {
        box-sizing: border-box;
        width: 816px;
        height: 1056px;
        padding: 72px;
        border: 2px solid #cbd5e1;
        background: white;
        zoom: 0.318;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
