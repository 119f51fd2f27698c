@page {
  margin: 16mm;
}

:root {
  --background: #ffffff;
  --on-brand: var(--text);
  --accent: var(--primary);
  font-size: 11.2pt;
}

.actions,
.expiry {
  display: none;
}

.column {
  max-width: none;
  padding-inline: 0;
}

.masthead {
  padding: 0;
  border-bottom: 2px solid var(--primary);
  border-radius: 0;
  background: none;
}

.eyebrow,
article > * {
  margin-top: 20px;
}

h2,
h3 {
  break-after: avoid;
}

.figure,
.card,
.callout,
.amsler,
blockquote,
li,
tr,
footer {
  break-inside: avoid;
}

p > .figure {
  display: flex;
  align-items: center;
}

p > .figure img {
  width: auto;
  max-width: 60%;
  max-height: 70mm;
}

.callout,
blockquote {
  border: 2px solid var(--tone);
  background: none;
}

footer.column {
  padding-block: 20px 0;
}
