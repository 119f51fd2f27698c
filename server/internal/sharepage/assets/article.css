article > * {
  margin-top: 32px;
}

:is(section, blockquote) > * + * {
  margin-top: 12px;
}

h2 {
  font-size: 1.625rem;
  line-height: 1.25;
  letter-spacing: -0.015em;
}

h3,
h4 {
  font-size: inherit;
}

a {
  color: var(--primary);
  font-weight: 600;
}

ul,
ol {
  padding-left: 1.4em;
}

ol > li {
  padding-left: 0.3em;
}

li + li {
  margin-top: 10px;
}

li::marker {
  color: var(--tone, var(--primary));
  font-weight: 700;
}

pre {
  white-space: pre-wrap;
}

table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
  font-size: clamp(1rem, 4vw, 1.25rem);
  hyphens: auto;
}

th,
td {
  padding: 12px 8px;
  border-bottom: 1px solid var(--outline);
  text-align: start;
  vertical-align: top;
}

th {
  background: var(--primary-container);
}

.figure {
  display: block;
  overflow: hidden;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--surface);
}

.figure img {
  display: block;
  width: 100%;
}

.caption {
  display: block;
  padding: 12px 16px;
  color: var(--muted);
  font-size: 1.0625rem;
}

.caption:empty {
  display: none;
}

.comparison {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 18rem), 1fr));
  gap: 16px;
}

.comparison .caption {
  color: var(--text);
  font-weight: 600;
}

.note {
  margin-top: 12px;
  color: var(--muted);
  font-size: 1.0625rem;
}

.card {
  padding: 20px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--surface);
}

.card header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 12px;
}

.card h2 {
  font-size: 1.375rem;
}

.badge {
  padding: 2px 12px;
  border-radius: 999px;
  background: var(--tone-container);
  color: var(--tone);
  font-size: 1rem;
  font-weight: 700;
}

.callout,
blockquote {
  padding: 20px;
  border-radius: 16px;
  background: var(--tone-container);
}

.callout h2 {
  display: flex;
  gap: 12px;
  color: var(--tone);
  font-size: 1.375rem;
}

.key-points {
  --tone: var(--primary);
  --tone-container: var(--primary-container);
}

.caution {
  --tone: var(--warning);
  --tone-container: var(--warning-container);
}

.urgent,
blockquote {
  --tone: var(--error);
  --tone-container: var(--error-container);
}

:is(.urgent h2, .caution h2, blockquote)::before {
  content: '';
  flex: none;
  width: 28px;
  height: 28px;
  background: var(--tone);
  mask: url(alert.svg);
  print-color-adjust: exact;
}

blockquote {
  position: relative;
  padding-left: 60px;
  font-weight: 500;
}

blockquote::before {
  position: absolute;
  left: 20px;
}

/* The grid is black on white in both themes. */
.amsler .figure {
  background: #ffffff;
}

.amsler .caption {
  border-top: 1px solid var(--outline);
  background: var(--surface);
}

.amsler svg {
  display: block;
  overflow: visible;
  width: min(100mm, 100% - 24px);
  margin: 24px auto;
}
