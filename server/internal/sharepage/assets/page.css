@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url(inter.woff2) format('woff2');
}

/* The values are those of the app's theme. */
:root {
  --background: #f3f6f6;
  --surface: #ffffff;
  --outline: #dce4e4;
  --text: #10252a;
  --muted: #55696d;
  --primary: #08767a;
  --primary-container: #dcf4f2;
  --brand: #0a3a40;
  --on-brand: #ffffff;
  --accent: #5ed4d4;
  --error: #b3261e;
  --error-container: #fce9e6;
  --warning: #8a5300;
  --warning-container: #fff1d6;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --background: #0b1517;
    --surface: #142225;
    --outline: #27393d;
    --text: #e6f0f0;
    --muted: #9bb0b3;
    --primary: #5ed4d4;
    --primary-container: #123d40;
    --brand: #0e2a2e;
    --error: #ffb4ab;
    --error-container: #43201d;
    --warning: #f5c26b;
    --warning-container: #3a2c10;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1.25rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1 {
  font-size: clamp(2rem, 7vw, 2.75rem);
  line-height: 1.15;
  letter-spacing: -0.02em;
  text-wrap: balance;
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 3px;
}

.column {
  max-width: 47.5rem;
  margin-inline: auto;
  padding-inline: 20px;
}

.masthead {
  padding-block: 16px;
  border-radius: 0 0 24px 24px;
  color: var(--on-brand);
  background: var(--brand) url(iris.svg) no-repeat top -110px right max(-70px, 50vw - 460px) / 280px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.eyebrow {
  margin-block: 28px 8px;
  color: var(--accent);
  font-size: 1.0625rem;
  font-weight: 600;
}

.summary {
  margin-block: 12px 16px;
  text-wrap: balance;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin-top: 24px;
}

.button {
  padding: 12px 18px;
  border: 2px solid var(--primary);
  border-radius: 999px;
  background: none;
  color: var(--primary);
  font: inherit;
  font-size: 1.0625rem;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button.filled {
  background: var(--primary);
  color: var(--surface);
}

.button:active {
  opacity: 0.75;
}

footer.column {
  padding-block: 40px;
  color: var(--muted);
  font-size: 1rem;
}

footer p:first-child {
  padding-top: 24px;
  border-top: 1px solid var(--outline);
}

footer p + p {
  margin-top: 8px;
}

.notice {
  max-width: 36rem;
  padding-block: 48px;
  text-align: center;
}

.notice .callout {
  text-align: start;
}

.explanation {
  margin-block: 16px 40px;
  color: var(--muted);
  text-wrap: balance;
}

.emblem {
  display: grid;
  place-content: center;
  width: 128px;
  height: 128px;
  margin: 0 auto 24px;
  border: 22px solid var(--primary-container);
  border-radius: 50%;
  background: var(--surface);
}

.emblem::before {
  content: '';
  width: 44px;
  height: 44px;
  background: var(--primary);
}

.emblem.clock::before {
  mask: url(clock.svg);
}

.emblem.alert::before {
  mask: url(alert.svg);
}
