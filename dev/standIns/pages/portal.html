<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Family planning portal (stand-in)</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="page.css" />
    <script type="module" src="portal.js"></script>
  </head>
  <body class="portal">
    <header>
      <div>
        <p>Family planning portal · development stand-in</p>
        <h1 id="case-name">No case chosen</h1>
        <p id="case-caption"></p>
      </div>
    </header>
    <main>
      <section>
        <h2>Messages</h2>
        <ol id="messages" aria-label="Messages" tabindex="0"></ol>
        <form id="form">
          <fieldset id="controls" disabled>
            <label>Your name <input id="sender" value="Claire O’Neill" required /></label>
            <label>Message <textarea id="body" rows="3" required></textarea></label>
            <button>Send</button>
            <p id="status" role="status"></p>
          </fieldset>
        </form>
      </section>
      <div class="column">
        <section>
          <h2>Notes from the funeral home</h2>
          <ol id="notes" aria-label="Shared notes"></ol>
        </section>
        <section>
          <h2>Simulate an outage</h2>
          <label class="switch"
            ><input id="failure" type="checkbox" role="switch" /> Refuse deliveries for this
            case</label
          >
          <p class="caption">
            A reply from the app then shows “Not delivered” after three attempts.
          </p>
        </section>
      </div>
    </main>
  </body>
</html>
