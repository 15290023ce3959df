<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Karwan customer simulator</title>
    <link rel="stylesheet" href="style.css" />
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <section>
      <h1>Customer simulator</h1>
      <form id="new-customer">
        <select name="channelType" aria-label="Channel"></select>
        <input name="name" aria-label="Customer name" placeholder="New customer's name" dir="auto" required />
        <button>Add</button>
      </form>
      <div id="customers" class="list"></div>
    </section>
    <section>
      <h2 id="chat-title" dir="auto">Choose or add a customer</h2>
      <div id="messages" class="list"></div>
      <p id="error" role="alert"></p>
      <form id="composer">
        <input name="text" aria-label="Message" placeholder="Write as the customer" dir="auto" autocomplete="off" />
        <button>Send</button>
        <div class="options">
          <input name="file" type="file" aria-label="Attachment" />
          <label><input name="isFromAd" type="checkbox" /> Under an ad</label>
          <label><input name="isFromBusiness" type="checkbox" /> From the shop's own phone</label>
          <button id="mark-read" type="button" class="link">Mark as read</button>
        </div>
      </form>
    </section>
    <section>
      <h2>Sign in as</h2>
      <div id="users"></div>
      <h2>Credentials for a new channel</h2>
      <form id="new-account">
        <select name="channelType" aria-label="Channel"></select>
        <button>Create account</button>
<button id="scan" type="button">Scan the QR code</button>
      </form>
      <pre id="credentials"></pre>
      <h2>Karwan's mail</h2>
      <div id="mail" class="list"></div>
    </section>
  </body>
</html>
