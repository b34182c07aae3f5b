<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Shown until the app first draws, and late enough that a quick start skips it. */
      #launch {
        width: 32px;
        height: 32px;
        margin: auto;
        color: #00734d;
        border: 4px solid;
        border-top-color: transparent;
        border-radius: 50%;
        animation:
          appear 0.3s 0.3s backwards,
          turn 1s linear infinite;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background-color: #121514;
        }
        #launch {
          color: #4cc79a;
        }
      }
      @media (scripting: none) {
        #launch {
          display: none;
        }
      }
      @keyframes appear {
        from {
          opacity: 0;
        }
      }
      @keyframes turn {
        to {
          rotate: 1turn;
        }
      }
      /* A text area grows with its text, as on phones. */
      textarea {
        field-sizing: content;
      }
      /* Room for a field's label and error when it is scrolled to. */
      input,
      textarea,
      [role='radio'] {
        scroll-margin-block: 32px 72px;
      }
      /* A covered screen keeps its layout, so its lists are not measured twice more.
         One that is drawn ahead comes last in the page, yet must stay behind. */
      @supports (content-visibility: hidden) {
        [aria-hidden='true'][style*='display: none'] {
          display: flex !important;
          content-visibility: hidden;
          z-index: -1;
        }
      }
      /* As flex boxes, all of a chat's rows would be laid out for each one added. */
      [data-keys='upwards'] > div > div {
        display: block;
      }
      /* A chat holds its place by a message. Held by its loading row or a spacer,
         it would follow that to the start of the history. */
      [data-keys='upwards'] > div > :is(:first-child, :empty) {
        overflow-anchor: none;
      }
      /* A mouse that drags a row swipes it, and does not carry off its link. */
      a {
        -webkit-user-drag: none;
      }
      /* Focus rings are drawn inside, where no scrolling parent clips them. */
      :focus-visible {
        outline-offset: -2px;
      }
      [tabindex='-1']:not([role]):focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root">
      <div id="launch" role="progressbar" aria-label="Loading"></div>
    </div>
  </body>
</html>
