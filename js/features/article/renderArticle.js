import {t} from 'i18next';
import escape from 'lodash/escape';
import {createDetailSections, createRelatedSections, createSourceSections, renderPlates} from './articleBlocks';
import {renderArticleHeader} from './articleHeader';
import {createArticleStyles} from './articleStyles';
import {renderSections} from './renderMarkdown';
import {formatReviewStatus} from './reviewStatus';

const MIN_CHIP_COUNT = 3;
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

function renderChips(sections) {
  const chips = sections.flatMap(({title}, index) =>
    title ? [`<a href="#section-${index}"><span>${escape(title)}</span></a>`] : [],
  );
  return chips.length >= MIN_CHIP_COUNT
    ? `<nav aria-label="${escape(t('article.sections'))}">${chips.join('')}</nav>`
    : '';
}

// The plates follow the opening callouts, so that "Do now" stays on the first screen.
function renderBody(sections, platesHtml) {
  const blocks = sections.map(
    ({callout, html}, index) =>
      `<section id="section-${index}" class="${callout ? `callout ${callout}` : ''}">${html}</section>`,
  );
  const firstPlainIndex = sections.findIndex(({callout}) => !callout);
  blocks.splice(firstPlainIndex === -1 ? blocks.length : firstPlainIndex, 0, platesHtml);
  return blocks.join('');
}

/**
 * Returns a self-contained HTML document, which makes no request.
 *
 * @param {{item: object, plates: object[], relatedEntries: object[], imageUris: object}} article From loadArticle.
 * @param {object} appearance The options of createArticleStyles. With isForPatient there are no links or badges.
 */
export function renderArticle({item, plates, relatedEntries, imageUris}, {isForPatient, ...appearance}) {
  const bodySections = renderSections(item.bodyMd, {imageUris, hasLinks: !isForPatient});
  const sections = isForPatient
    ? bodySections
    : [
        ...createDetailSections(item.details),
        ...bodySections,
        ...createRelatedSections(relatedEntries),
        ...createSourceSections(item.details),
      ];
  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
        <title>${escape(item.title)}</title>
        <style>${createArticleStyles({...appearance, sectionCount: sections.length})}</style>
      </head>
      <body class="${isForPatient ? 'unselectable' : ''}">
        ${renderArticleHeader(item, {hasBadges: !isForPatient})}
        ${isForPatient ? '' : renderChips(sections)}
        ${renderBody(sections, isForPatient ? '' : renderPlates(plates, imageUris))}
        <footer>${escape(formatReviewStatus(item))}</footer>
      </body>
    </html>`;
}
