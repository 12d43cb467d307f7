<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#ffffff" />
    <title>Quotations</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="icon" href="/app/icon-192.png" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #f4f7f5;
      }
      #root {
        display: flex;
      }
      /* The app's icon stands in until its script has run. */
      #root:empty {
        background: url('/app/icon-192.png') center / 72px no-repeat;
      }
      /* The navigators hide a screen with display: none, in which its list would measure 0 and lose its place. */
      #root div[style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* Text fields draw their own ring, so this must not outrank their style. */
      :where(:focus-visible) {
        outline: 2px solid #1d4ed8;
        outline-offset: -2px;
      }
      /* A white line inside the ring, which alone is lost on green and on black. */
      :is(button, [role='tab']):focus-visible {
        box-shadow: inset 0 0 0 4px #ffffff !important;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
