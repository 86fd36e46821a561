<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Customer’s phone</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="customer-phone/styles.css" />
    <script type="module" src="customer-phone/main.js"></script>
  </head>
  <body>
    <header>
      <h1>Customer</h1>
      <div class="fields">
        <label
          >My number
          <input
            id="customer-number"
            type="tel"
            list="customer-numbers"
            value="+15551230000"
        /></label>
        <label
          >Company
          <select id="company-number"></select
        ></label>
      </div>
      <datalist id="customer-numbers">
        <option value="+15551230000"></option>
        <option value="+14155550134"></option>
      </datalist>
      <div class="actions">
        <button id="call-company" class="accept">Call the company</button>
        <label class="option"
          ><input id="withholds-number" type="checkbox" /> Hide my number</label
        >
      </div>
      <p id="error" role="alert"></p>
    </header>

    <main>
      <section id="calls" aria-label="Calls"></section>
      <ol id="texts" aria-label="Texts"></ol>
    </main>

    <form id="composer">
      <details>
        <summary>Group text and delivery</summary>
        <div class="fields">
          <label
            >Also send to <input name="others" placeholder="+14155550134, …"
          /></label>
          <label>
            Texts to me are
            <select id="outcome">
              <option value="delivered">Delivered</option>
              <option value="undelivered">Not delivered</option>
              <option value="rejected">Rejected</option>
              <option value="pending">Never confirmed</option>
            </select>
          </label>
        </div>
      </details>
      <input
        name="pictures"
        type="file"
        accept="image/*"
        multiple
        aria-label="Pictures" />
      <div class="actions">
        <input
          name="body"
          aria-label="Text message"
          placeholder="Text message"
          autocomplete="off" />
        <button>Send</button>
      </div>
    </form>

    <template id="call-template">
      <article class="call">
        <h2></h2>
        <p class="status"></p>
        <div class="keys" hidden></div>
        <div class="actions">
          <button data-action="mute" aria-pressed="false">Mute</button>
          <button data-action="busy">Busy</button>
          <button data-action="hangup" class="decline"></button>
          <button data-action="answer" class="accept">Answer</button>
        </div>
      </article>
    </template>
  </body>
</html>
