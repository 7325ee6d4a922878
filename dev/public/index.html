<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Village Civic</title>
    <style>
      :root {
        --css-interop-darkMode: media;
        color-scheme: light dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #64748b;
      }
      #root {
        display: flex;
        max-width: 480px;
        margin: 0 auto;
      }
      /* As on a phone, a text box grows with its text and a switch keeps its white thumb. */
      textarea {
        field-sizing: content;
      }
      div:has(+ input[role='switch']) {
        background: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
