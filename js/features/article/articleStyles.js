import {MAX_CONTENT_WIDTH, radii} from '../../theme/metrics';

const TONES = ['primary', 'error', 'warning', 'success', 'info', 'violet', 'neutral'];

function createFontFaces(fontUris) {
  return Object.entries(fontUris)
    .map(([weight, uri]) => `@font-face { font-family: Inter; font-weight: ${weight}; src: url(${uri}); }`)
    .join('\n');
}

// Scripts are disabled, so CSS marks the current chip: by scroll position where the engine can, else by the last tap.
function createChipRules(colors, sectionCount) {
  const selectedStyle = `{ background: ${colors.primary}; border-color: ${colors.primary}; color: ${colors.onPrimary}; }`;
  const targetSelectors = Array.from(
    {length: sectionCount},
    (_, index) => `body:has(#section-${index}:target) nav a[href="#section-${index}"] span`,
  );
  return `
    @supports (scroll-target-group: auto) {
      nav { scroll-target-group: auto; }
      nav a:target-current span ${selectedStyle}
    }
    @supports not (scroll-target-group: auto) {
      ${['body:not(:has(:target)) nav a:first-child span', ...targetSelectors].join(',')} ${selectedStyle}
    }`;
}

/** The article's CSS. Sizes are in rem, and fontSize, in pixels, scales them all. */
export function createArticleStyles({colors, fontUris, fontSize, bottomInset, sectionCount}) {
  const card = `background: ${colors.surface}; border: 1px solid ${colors.outline}; border-radius: ${radii.card}px;`;
  return `
    ${createFontFaces(fontUris)}
    ${TONES.map((tone) => `.${tone} { --tone: ${colors[tone]}; --container: ${colors[`${tone}Container`]}; }`).join('\n')}
    * { box-sizing: border-box; }
    html { font-size: ${fontSize}px; background: ${colors.background}; -webkit-text-size-adjust: none; scrollbar-width: thin; }
    body { max-width: ${MAX_CONTENT_WIDTH}px; margin: 0 auto; padding: 0 16px ${bottomInset + 24}px; color: ${colors.text};
      font: 1rem/1.5 Inter, system-ui, sans-serif; overflow-wrap: break-word; }
    h1 { margin: 10px 0 4px; font-size: min(1.75rem, 42px); line-height: 1.2; letter-spacing: -0.022em; font-weight: 700; }
    h2 { margin: 0 0 6px; font-size: min(1.2rem, 1rem + 4px); line-height: 1.3; letter-spacing: -0.012em; font-weight: 600; }
    h3, h4 { margin: 16px 0 4px; font-size: 1rem; font-weight: 600; }
    p, ul, ol { margin: 0 0 10px; }
    ul, ol { padding-left: 1.4em; }
    li { margin-bottom: 5px; }
    li::marker { color: var(--tone, ${colors.primary}); font-weight: 600; }
    strong, th { font-weight: 600; }
    a { color: ${colors.primary}; font-weight: 600; text-decoration: none; }
    a:active { opacity: 0.6; }
    pre { white-space: pre-wrap; }
    hr { border: 0; border-top: 1px solid ${colors.outline}; }
    /* The menu of selected text or an image offers web search and sharing, which lead out of patient mode. */
    .unselectable { -webkit-user-select: none; user-select: none; -webkit-touch-callout: none; }
    .icon { flex: none; width: 18px; height: 18px; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round;
      stroke-linejoin: round; }
    .badge .icon { width: 1.15em; height: 1.15em; margin-right: -2px; }
    .summary { margin: 0 0 4px; color: ${colors.muted}; }
    .definition { ${card} margin: 16px 0; padding: 16px; font-size: 1.1rem; }
    .badges { display: flex; flex-wrap: wrap; gap: 6px; padding-top: 2px; }
    .badge { display: inline-flex; align-items: center; gap: 6px; padding: 4px 10px; border-radius: 99px;
      background: var(--container); color: var(--tone); font-size: 0.75rem; line-height: 1.35; font-weight: 600; }
    .swatch { width: 12px; height: 12px; border-radius: 50%; border: 1px solid ${colors.control}; }
    nav { position: sticky; top: -1px; z-index: 1; display: flex; gap: 8px; margin: 0 -16px 6px; padding: 4px 16px;
      background: ${colors.background}; overflow-x: auto; scrollbar-width: none; }
    nav::-webkit-scrollbar, .plates::-webkit-scrollbar { display: none; }
    nav a { flex: none; padding: 4px 0; color: ${colors.text}; font-size: 0.875rem; }
    nav span { ${card} display: flex; align-items: center; min-height: 36px; padding: 0 14px; border-radius: 99px; }
    ${createChipRules(colors, sectionCount)}
    section { margin: 22px 0; scroll-margin-top: 3.75rem; }
    nav + section { margin-top: 4px; }
    .callout { ${card} margin: 12px 0; padding: 14px 16px 4px; }
    nav + .callout { margin-top: 4px; }
    .callout h2 { color: var(--tone, ${colors.text}); font-size: 1.06rem; }
    .do-now { --tone: ${colors.primary}; border: 1.5px solid ${colors.primary}; }
    .do-not, .urgent { --tone: ${colors.error}; background: ${colors.errorContainer}; border-color: transparent; }
    .do-not a, .urgent a, blockquote a { color: inherit; text-decoration: underline; }
    .do-not ul { list-style-type: '×  '; }
    blockquote { display: flex; gap: 10px; margin: 12px 0; padding: 12px 14px 2px; border-radius: ${radii.tile}px;
      background: ${colors.errorContainer}; color: ${colors.error}; font-size: 0.94rem; }
    blockquote .icon { height: 1.5em; }
    blockquote div { min-width: 0; }
    .table { ${card} margin: 10px 0; overflow-x: auto; }
    table { width: 100%; border-spacing: 0; font-size: 0.875rem; line-height: 1.4; }
    th, td { min-width: 5.5em; padding: 9px 10px; text-align: left; vertical-align: top; overflow-wrap: anywhere; hyphens: auto; }
    th { background: ${colors.surfaceVariant}; color: ${colors.muted}; font-size: 0.8rem; }
    th:first-child { width: 36%; }
    td { border-top: 1px solid ${colors.outline}; }
    .figure { ${card} display: block; height: 100%; overflow: hidden; }
    .figure img { display: block; width: 100%; }
    .caption { display: flex; align-items: center; justify-content: space-between; gap: 10px; padding: 10px 14px;
      color: ${colors.muted}; font-size: 0.8125rem; line-height: 1.4; font-weight: 400; }
    .caption:empty { display: none; }
    .plates { display: flex; gap: 10px; margin: 12px -16px; padding: 0 16px; overflow-x: auto; scrollbar-width: none;
      scroll-snap-type: x mandatory; scroll-padding: 16px; }
    .plates a { flex: 0 0 min(86%, 339px); scroll-snap-align: start; }
    .plates a:only-child { flex-basis: 100%; }
    .plates img { aspect-ratio: 4 / 3; max-height: 360px; object-fit: contain; background: #000; }
    .rows { ${card} overflow: hidden; }
    .row { display: flex; align-items: center; gap: 12px; min-height: 56px; padding: 9px 14px; color: ${colors.text};
      font-size: 0.94rem; line-height: 1.35; }
    .row + .row { border-top: 1px solid ${colors.outline}; }
    a.row { flex-wrap: wrap; row-gap: 4px; }
    .row-text { flex: 1 1 8rem; min-width: 0; }
    .row small { display: block; color: ${colors.muted}; font-size: 0.8125rem; font-weight: 400; }
    .letter { flex: none; display: grid; place-items: center; min-width: max(38px, 1.5em); min-height: 38px; padding: 0 6px;
      border-radius: ${radii.tile}px; background: var(--container); color: var(--tone); font-size: 1.15rem; font-weight: 700; }
    .sources { font-size: 0.875rem; }
    .sources a { font-weight: 400; }
    footer { margin-top: 24px; color: ${colors.muted}; font-size: 0.75rem; }`;
}
