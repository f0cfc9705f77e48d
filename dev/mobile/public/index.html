<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>IOU</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      /* react-native-web misplaces a switch's thumb in a right-to-left layout. */
      [dir='rtl'] div:has(> input[role='switch']:checked) > div:nth-child(2) {
        inset: auto auto auto 0 !important;
        margin: 0 !important;
      }
      /* react-native-web ignores `thumbColor` while a switch is on. */
      div:has(> input[role='switch']) > div:nth-child(2) {
        background: #fff !important;
      }
      /* A covered screen keeps its layout, as on a phone. Without one, FlashList renders every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      #panel {
        display: none;
      }

      /* A wide window shows the app at a phone's size, with the development panel beside it. */
      @media (min-width: 820px) {
        html {
          background: #d9d7d1;
          overflow: hidden;
        }
        /* The transform makes the body contain fixed-position children, such as modals. */
        body {
          width: 390px;
          max-height: 844px;
          margin-inline: calc(50vw - 400px) 0;
          transform: translateZ(0);
        }
        #panel {
          display: block;
          position: fixed;
          inset: 0 auto 0 410px;
          box-sizing: border-box;
          width: 390px;
          padding: 16px;
          overflow-y: auto;
          background: #fff;
          color: #14201b;
          font:
            14px/1.5 system-ui,
            sans-serif;
        }
        #panel h2 {
          margin: 16px 0 4px;
          font-size: 14px;
        }
        #panel button,
        #panel label {
          display: inline-block;
          margin: 2px 8px 2px 0;
        }
        #panel ul {
          margin: 0;
          padding-inline-start: 18px;
          white-space: pre-wrap;
          overflow-wrap: anywhere;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="panel" aria-label="Development panel"></aside>
  </body>
</html>
