<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <meta name="theme-color" content="#0A3A40">
    <title>{{.Title}} · Canthus</title>
    <link rel="icon" href="../assets/icon.svg">
    <link rel="stylesheet" href="../assets/page.css">
    <link rel="stylesheet" href="../assets/article.css">
    <link rel="stylesheet" href="../assets/print.css" media="print">
  </head>
  <body>
    <header class="masthead">
      <div class="column">
        <p class="brand"><img src="../assets/icon.svg" alt="" width="48" height="48">Canthus</p>
        {{block "heading" .}}{{end}}
      </div>
    </header>
    {{template "content" .}}
  </body>
</html>
