<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Notes Quiz Learning</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <meta name="theme-color" content="#f8f4eb" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#191816" media="(prefers-color-scheme: dark)" />
    <style>
      html {
        color-scheme: light dark;
        scrollbar-color: light-dark(#675f52, #aba394) transparent;
        background: light-dark(#f8f4eb, #191816);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      textarea {
        field-sizing: content;
      }
      :focus-visible {
        outline: 2px solid light-dark(#27488f, #9fb8f2);
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px light-dark(#f8f4eb, #191816);
      }
      :is(input, textarea):focus-visible {
        box-shadow: none;
      }
    </style>
  </head>
  <body>
    <noscript>Notes Quiz Learning needs JavaScript.</noscript>
    <!-- Text in each of the app's fonts, for main.ts to lay out. -->
    <div id="root">
      <p
        style="
          visibility: hidden;
          font-family:
            -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
        "
      >
        1
        <b>2 <span style="font-family: 'Iowan Old Style', Georgia, 'Noto Serif', serif">3</span></b>
      </p>
    </div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
