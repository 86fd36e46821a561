<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ringwell</title>
    <link rel="icon" href="data:," />
    <style>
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
      * {
        scrollbar-width: none;
        /* Scroll anchoring would repeat the list’s own position correction. */
        overflow-anchor: none;
        -webkit-font-smoothing: antialiased;
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      #launch-screen {
        position: fixed;
        inset: 0;
        display: grid;
        place-items: center;
        background: Canvas;
        color-scheme: light dark;
        color: CanvasText;
        font: 600 20px sans-serif;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="launch-screen">Ringwell</div>
    <script src="/dev/preview.bundle?platform=web&dev=true&hot=false&lazy=false"></script>
  </body>
</html>
