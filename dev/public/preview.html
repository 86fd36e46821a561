<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ringwell preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="preview-page.css" />
    <script type="module" src="preview-page.js"></script>
  </head>
  <body>
    <header>
      <h1>Ringwell preview</h1>
      <label><input id="show-second" type="checkbox" /> Second phone</label>
      <label
        ><input id="show-customer" type="checkbox" /> Customer’s phone</label
      >
      <a id="inbox" target="_blank">Mail inbox</a>
      <p id="status" role="alert"></p>
    </header>
    <main>
      <section id="first">
        <select aria-label="Test login of the first phone"></select>
        <div class="phone">
          <iframe
            title="First phone"
            allow="
              microphone;
              camera;
              autoplay;
              clipboard-read;
              clipboard-write;
            "></iframe>
        </div>
      </section>
      <section id="second" hidden>
        <select aria-label="Test login of the second phone"></select>
        <div class="phone">
          <iframe
            title="Second phone"
            allow="
              microphone;
              camera;
              autoplay;
              clipboard-read;
              clipboard-write;
            "></iframe>
        </div>
      </section>
      <section id="customer" hidden>
        <p>A customer, through the dev carrier</p>
        <div class="phone">
          <iframe
            title="Customer’s phone"
            allow="microphone; autoplay"></iframe>
        </div>
      </section>
    </main>
  </body>
</html>
