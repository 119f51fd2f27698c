import {t} from 'i18next';
import {marked} from 'marked';

const getPlainText = (token) => token.tokens?.map(getPlainText).join('') ?? token.text ?? ' ';

function listBlockTexts(token) {
  switch (token.type) {
    case 'list':
      return token.items.flatMap(({tokens}) => tokens.flatMap(listBlockTexts));
    case 'table':
      return [token.header, ...token.rows].map((cells) => cells.map(getPlainText).join(' · '));
    default:
      return [getPlainText(token).trim()];
  }
}

/** Returns each list item, paragraph or table row of a plate's body as plain text. */
export function listTeachingPoints(bodyMd) {
  return marked.lexer(bodyMd).flatMap(listBlockTexts).filter(Boolean);
}

/** "Color fundus" for a plate; the region for a diagram, which has no modality. */
export function formatPlateType({modality, region}) {
  return t(modality ? `taxonomy.modalities.${modality}` : `taxonomy.regions.${region}`);
}

export function formatPlateView(details) {
  return [formatPlateType(details), details.eye && t(`taxonomy.eyes.${details.eye}`)].filter(Boolean).join(' · ');
}
