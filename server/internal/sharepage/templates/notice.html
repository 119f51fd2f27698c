{{define "content"}}
<main class="column notice">
  <div class="emblem {{.Icon}}"></div>
  <h1>{{.Title}}</h1>
  <p class="explanation">{{.Explanation}}</p>
  <section class="callout urgent">
    <h2>Get help right away if…</h2>
    <p>You have sudden loss of sight, an eye injury, severe eye pain, or new flashes, floaters or a shadow.</p>
  </section>
</main>
{{end}}
