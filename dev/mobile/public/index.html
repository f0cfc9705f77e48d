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
      /* A switch at its iOS size. react-native-web misplaces the thumb in a right-to-left layout. */
      div:has(> input[role='switch']) {
        width: 51px !important;
        height: 31px !important;
        > div:nth-child(1) {
          height: 100%;
          border-radius: 16px !important;
        }
        > div:nth-child(2) {
          position: absolute;
          width: 27px !important;
          height: 27px !important;
          margin: 2px !important;
          inset-inline: 0 auto !important;
          transform: none !important;
          background: #fff !important;
        }
        &:has(> input:checked) > div:nth-child(2) {
          inset-inline: auto 0 !important;
        }
      }
      /* A covered screen keeps its layout, as on a phone. Without one, FlashList renders every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* `browser/browserFontScale.ts` sets these properties. */
      [style*='--scaled-font-size'] {
        font-size: var(--scaled-font-size) !important;
      }
      [style*='--scaled-line-height'] {
        line-height: var(--scaled-line-height) !important;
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
