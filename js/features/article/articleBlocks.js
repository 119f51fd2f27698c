import {t} from 'i18next';
import escape from 'lodash/escape';
import {createTargetUrl} from '../../database/targetIds';
import {KIND_APPEARANCES} from '../../theme/appearances';
import {renderIcon} from './articleIcons';
import {renderFigure, renderLink} from './renderMarkdown';

const renderRows = (rows) => `<div class="rows">${rows.join('')}</div>`;

const renderRowText = (title, subtitle) =>
  `<span class="row-text">${escape(title)}<small>${escape(subtitle)}</small></span>`;

const createSection = (title, contentHtml) => ({title, html: `<h2>${escape(title)}</h2>${contentHtml}`});

export function renderPlates(plates, imageUris) {
  const links = plates.map(({targetId, title, details}) =>
    renderLink(
      createTargetUrl(targetId),
      renderFigure(imageUris[details.imageKey], `${title}. ${details.credit}.`, renderIcon('expand')),
    ),
  );
  return links.length > 0 ? `<div class="plates">${links.join('')}</div>` : '';
}

/** Returns the untitled sections that show a mnemonic's letters or a journal's address. */
export function createDetailSections({letters, url}) {
  const rows = [
    ...(letters ?? []).map(
      ({letter, text}) =>
        `<div class="row"><span class="letter violet">${escape(letter)}</span>${renderRowText(text)}</div>`,
    ),
    ...(url ? [renderLink(url, renderRowText(t('article.openWebsite'), url), 'row')] : []),
  ];
  return rows.length > 0 ? [{title: '', html: renderRows(rows)}] : [];
}

export function createRelatedSections(entries) {
  const rows = entries.map(({targetId, kind, title, summary}) => {
    const badgeHtml = `<span class="badge ${KIND_APPEARANCES[kind].tone}">${escape(t(`taxonomy.kinds.${kind}.singular`))}</span>`;
    return renderLink(createTargetUrl(targetId), renderRowText(title, summary) + badgeHtml, 'row');
  });
  return rows.length > 0 ? [createSection(t('article.related'), renderRows(rows))] : [];
}

export function createSourceSections({sources = []}) {
  const items = sources.map(({title, url}) => `<li>${renderLink(url, escape(title))}</li>`);
  return items.length > 0 ? [createSection(t('article.sources'), `<ul class="sources">${items.join('')}</ul>`)] : [];
}
