<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Deltos</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
        -webkit-font-smoothing: antialiased;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }

      /* A wide window shows the app in a frame of iPhone size. */
      body:has(#phone) {
        display: grid;
        place-items: center;
        background: light-dark(#d0d5d9, #2b3236);
      }
      #phone {
        width: 390px;
        height: min(844px, 100vh - 32px);
        border: 0;
        border-radius: 44px;
        box-shadow: 0 12px 48px #0004;
      }

      /* Safe-area insets are measured from an element that is padded with env(safe-area-inset-*).
         These are the insets of an iPhone SE, an iPhone 14 and an iPad. */
      [style*='safe-area-inset'] {
        padding: 20px 0 0 !important;
      }
      @media (height > 700px) {
        [style*='safe-area-inset'] {
          padding: 47px 0 34px !important;
        }
      }
      @media (width > 500px) {
        [style*='safe-area-inset'] {
          padding: 24px 0 20px !important;
        }
      }

      /* The controls that iOS draws natively, at their iOS sizes. */
      input {
        outline: none;
      }
      input[type='time'] {
        padding: 6px 10px;
        border: 0;
        border-radius: 8px;
        font:
          15px 'Segoe UI',
          system-ui;
      }
      div:has(> input[role='switch']) {
        width: 51px !important;
        height: 31px !important;
      }
      div:has(> input[role='switch']) > :first-child {
        height: 100%;
        border-radius: 16px !important;
      }
      div:has(> input[role='switch']) > :nth-child(2) {
        left: 2px !important;
        top: 2px;
        width: 27px !important;
        height: 27px !important;
        margin: 0 !important;
        background: #fff !important;
      }
      div:has(> input[role='switch']:checked) > :nth-child(2) {
        left: 22px !important;
      }
      [role='slider'] [role='slider'] > :nth-child(2) {
        scale: 1.3;
        box-shadow: 0 1px 3px #0006;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
