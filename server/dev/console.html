<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Hearthwatch dev console</title>
<style>
  body { max-width: 72rem; margin: 2rem auto; padding: 0 1rem; font: 1rem/1.4 system-ui, sans-serif; }
  main { display: grid; grid-template-columns: repeat(auto-fit, minmax(20rem, 1fr)); gap: 2rem; }
  fieldset, article { min-width: 0; margin: 0 0 1rem; padding: 0.75rem 1rem; border: 1px solid #8886; border-radius: 8px; }
  legend { font-weight: 600; }
  label { display: grid; grid-template-columns: 8rem 1fr; margin-bottom: 0.5rem; }
  input, select, button { min-width: 0; font: inherit; }
  output, pre { display: block; margin-top: 0.5rem; white-space: pre-wrap; overflow-wrap: anywhere; font: 0.875rem/1.4 monospace; }
</style>
</head>
<body>
<h1>Hearthwatch dev console</h1>
<p>
  Breaches are samples. An address that starts with <code>clean</code> is in none, one with <code>varied</code> is in one
  of each kind, one with <code>many</code> is in 200, and any other is in a few.
</p>
<main>
  <section>
    <h2>Controls</h2>
    {{range .Controls}}
    <form action="{{.Path}}">
      <fieldset>
        <legend>{{.Title}}</legend>
        {{range $field := .Fields}}
        <label>{{.Name}}
          {{if .Options}}
          <select name="{{.Name}}">{{range .Options}}<option {{if eq . $field.Default}}selected{{end}}>{{.}}</option>{{end}}</select>
          {{else}}
          <input name="{{.Name}}" value="{{.Default}}">
          {{end}}
        </label>
        {{end}}
        <button>Run</button>
        <output></output>
      </fieldset>
    </form>
    {{end}}
  </section>
  <section id="activity">
    <h2>Server time</h2>
    <p>{{.Now.Format "2 January 2006, 15:04 UTC"}}</p>
    <h2>Pushes</h2>
    {{range .Pushes}}<article><strong>{{.Text}}</strong><pre>{{.Platform}} {{.Token}}</pre></article>{{else}}<p>None yet.</p>{{end}}
    <h2>Mail</h2>
    {{range .Mail}}<article><strong>{{.Subject}}</strong><br>to {{.To}}<pre>{{.Body}}</pre></article>{{else}}<p>None yet.</p>{{end}}
  </section>
</main>
<script>
  for (const form of document.forms) {
    form.addEventListener('submit', async (event) => {
      event.preventDefault();
      const body = JSON.stringify(Object.fromEntries(new FormData(form)));
      const response = await fetch(form.action, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body });
      const text = await response.text();
      form.querySelector('output').value = text === '{}' ? 'Done' : text;
    });
  }
  setInterval(async () => {
    const page = new DOMParser().parseFromString(await (await fetch('/')).text(), 'text/html');
    const [current, latest] = [document, page].map((source) => source.getElementById('activity'));
    if (!current.isEqualNode(latest)) current.replaceWith(latest);
  }, 2000);
</script>
</body>
</html>
