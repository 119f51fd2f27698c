import {t} from 'i18next';
import escape from 'lodash/escape';
import {KIND_APPEARANCES, URGENCY_APPEARANCES} from '../../theme/appearances';
import {CAP_COLOR_SWATCHES} from '../../theme/capColors';
import {renderIcon} from './articleIcons';

// For these kinds the summary is the content.
const DEFINITION_KINDS = ['term', 'acronym', 'eponym', 'gene'];
const URGENCY_ICONS = {emergency: 'alert', urgent: 'clock'};

function renderBadge(tone, label, prefixHtml = '') {
  return `<span class="badge ${tone}">${prefixHtml}${escape(label)}</span>`;
}

function renderCapBadge(capColor) {
  const label = t('article.capColor', {color: t(`taxonomy.capColors.${capColor}`)});
  return renderBadge(
    'neutral',
    label,
    `<span class="swatch" style="background: ${CAP_COLOR_SWATCHES[capColor]}"></span>`,
  );
}

function renderUrgencyBadge(urgency) {
  return renderBadge(
    URGENCY_APPEARANCES[urgency].tone,
    t(`article.urgencies.${urgency}`),
    renderIcon(URGENCY_ICONS[urgency]),
  );
}

function renderBadges({kind, details}) {
  const {subspecialty, urgency, drugClass, capColor, inheritance = [], locus, publisher} = details;
  const {tone} = KIND_APPEARANCES[kind];
  const topic = kind === 'wiki' && subspecialty ? t(`taxonomy.subspecialties.${subspecialty}`) : drugClass;
  return [
    renderBadge(tone, topic ?? t(`taxonomy.kinds.${kind}.singular`)),
    URGENCY_APPEARANCES[urgency] && renderUrgencyBadge(urgency),
    capColor && renderCapBadge(capColor),
    ...inheritance.map((pattern) => renderBadge('neutral', t(`taxonomy.inheritancePatterns.${pattern}`))),
    locus && renderBadge('neutral', locus),
    publisher && renderBadge('neutral', publisher),
  ]
    .filter(Boolean)
    .join('');
}

export function renderArticleHeader(item, {hasBadges}) {
  const {brands = []} = item.details;
  const summary = [brands.join(', '), item.summary].filter(Boolean).join(' · ');
  return `<header>
    ${hasBadges ? `<div class="badges">${renderBadges(item)}</div>` : ''}
    <h1>${escape(item.title)}</h1>
    <p class="${DEFINITION_KINDS.includes(item.kind) ? 'definition' : 'summary'}">${escape(summary)}</p>
  </header>`;
}
