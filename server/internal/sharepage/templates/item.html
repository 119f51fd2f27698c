{{define "heading"}}
<p class="eyebrow">From your eye care team</p>
<h1>{{.Title}}</h1>
<p class="summary">{{.Summary}}</p>
{{end}}

{{define "content"}}
<main class="column">
  <div class="actions">
    <a class="button filled" href="canthus://share/{{.Link.Token}}">Open in Canthus</a>
    <button class="button" id="print" type="button" hidden>Print</button>
  </div>
  <article>
    {{with .Details.visionTest}}{{if ne . "amsler"}}
    <p class="callout key-points">This test runs in the Canthus app. If the app is on this phone, choose “Open in Canthus”.</p>
    {{end}}{{end}}
    {{if eq .Kind "symptomCard"}}{{template "symptomCard" .}}{{else}}{{template "sections" .}}{{end}}
    {{with .Details.visionTest}}{{if eq . "amsler"}}{{template "amslerGrid"}}{{end}}{{end}}
  </article>
</main>
<footer class="column">
  <p>This page is general information. Follow the advice of your own eye care team.</p>
  {{if eq .ReviewStatus "reviewed"}}
  <p>Clinically reviewed{{with .Details.reviewedBy}} by {{.}}{{end}}.</p>
  {{else}}
  <p>This page has not been reviewed by a clinician.</p>
  {{end}}
  <p class="expiry">This link works until {{.Link.ExpiresAt.Format "January 2, 2006"}}. Print the page to keep it.</p>
</footer>
<script src="../assets/print.js"></script>
{{end}}

{{define "sections"}}
{{range .Sections}}
<section{{with .Callout}} class="callout {{.}}"{{end}}>{{.HTML}}</section>
{{end}}
{{end}}

{{define "symptomCard"}}
<div class="comparison">
  <figure class="figure">
    <img src="../images/{{.Details.normalImageKey}}" alt="An everyday scene, as seen with normal sight">
    <figcaption class="caption">Normal sight</figcaption>
  </figure>
  <figure class="figure">
    <img src="../images/{{.Details.affectedImageKey}}" alt="The same scene with this symptom: {{.Title}}">
    <figcaption class="caption">How it may look</figcaption>
  </figure>
</div>
<p class="note">The picture is a simulation. What you see may differ.</p>
<section class="card">
  <header>
    <h2>When to seek care</h2>
    {{with .Details.urgency}}
    {{if eq . "emergency"}}<p class="badge urgent">Emergency</p>{{else if eq . "urgent"}}<p class="badge caution">Urgent</p>{{end}}
    {{end}}
  </header>
  {{template "sections" .}}
</section>
{{end}}

{{define "amslerGrid"}}
<section class="amsler">
  <h2>Your Amsler grid</h2>
  <figure class="figure">
    <svg viewBox="0 0 20 20" role="img" aria-label="Amsler grid: 20 rows of 20 squares, with a dot in the center">
      <path d="{{range 21}}M{{.}} 0v20M0 {{.}}h20{{end}}" stroke="#000" stroke-width="0.06" stroke-linecap="square"/>
      <circle cx="10" cy="10" r="0.3"/>
    </svg>
    <figcaption class="caption">
      Wear your reading glasses, cover one eye and look at the dot from 12 inches (30&nbsp;cm) away. A phone shows the grid
      smaller than it should be, so print this page if you can. The printed grid is 4 inches (10&nbsp;cm) wide.
    </figcaption>
  </figure>
</section>
{{end}}
