<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Office system (stand-in)</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="page.css" />
    <script type="module" src="office.js"></script>
  </head>
  <body class="office">
    <header>
      <div>
        <p>Office system · development stand-in</p>
        <h1 id="case-name">No case chosen</h1>
        <p id="case-caption"></p>
      </div>
    </header>
    <main>
      <div class="column">
        <section>
          <h2>Vitals</h2>
          <dl id="vitals"></dl>
        </section>
        <section>
          <h2>Edit a field</h2>
          <form id="form">
            <fieldset id="controls" disabled>
              <label
                >Field
                <select id="field"></select
              ></label>
              <label>Value <input id="value" /></label>
              <button>Save</button>
              <p id="status" role="status"></p>
            </fieldset>
          </form>
        </section>
      </div>
      <section>
        <h2>Latest notes</h2>
        <ol id="notes" aria-label="Notes"></ol>
      </section>
    </main>
  </body>
</html>
