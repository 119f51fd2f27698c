import escape from 'lodash/escape';
import {Marked, Renderer} from 'marked';
import {parseTargetUrl} from '../../database/targetIds';
import {renderIcon} from './articleIcons';

const EXTERNAL_URL_PATTERN = /^https?:\/\//i;

const CALLOUT_PATTERNS = {
  'do-now': /^(do now|first five minutes)$/i,
  'do-not': /^do not$/i,
  urgent: /^(do not miss$|get help right away)/i,
  'key-points': /^key points$/i,
};

export function renderLink(href, contentHtml, className = '') {
  const isAllowed = EXTERNAL_URL_PATTERN.test(href) || parseTargetUrl(href) !== null;
  return isAllowed ? `<a class="${className}" href="${escape(href)}">${contentHtml}</a>` : contentHtml;
}

/** Without dataUri, as when a synced image has not arrived yet, only the caption is shown. */
export function renderFigure(dataUri, caption, iconHtml = '') {
  const imageHtml = dataUri ? `<img src="${dataUri}" alt="">` : '';
  return `<span class="figure">${imageHtml}<span class="caption">${escape(caption)}${iconHtml}</span></span>`;
}

function createParser({imageUris = {}, hasLinks = true} = {}) {
  return new Marked({
    // With these tokenizers off, raw HTML is ordinary text, which marked escapes. A tilde stays "about", as in ~5 mm.
    tokenizer: {html: () => undefined, tag: () => undefined, del: () => undefined},
    renderer: {
      link({href, tokens}) {
        const contentHtml = this.parser.parseInline(tokens);
        return hasLinks ? renderLink(href, contentHtml) : contentHtml;
      },
      blockquote({tokens}) {
        return `<blockquote>${renderIcon('alert')}<div>${this.parser.parse(tokens)}</div></blockquote>`;
      },
      table(token) {
        return `<div class="table">${Renderer.prototype.table.call(this, token)}</div>`;
      },
      image: ({href, text}) => renderFigure(Object.hasOwn(imageUris, href) && imageUris[href], text),
    },
  });
}

/**
 * Renders markdown as one {title, callout, html} for each level 2 heading. Text before the first has no title.
 *
 * @param {{imageUris?: Record<string, string>, hasLinks?: boolean}} [options] imageUris is keyed by media key.
 */
export function renderSections(markdown, options) {
  const parser = createParser(options);
  const sections = [];
  for (const token of parser.lexer(markdown)) {
    const isSectionStart = token.type === 'heading' && token.depth <= 2;
    if (isSectionStart || sections.length === 0) {
      sections.push({title: isSectionStart ? token.text : '', tokens: []});
    }
    sections.at(-1).tokens.push(isSectionStart ? {...token, depth: 2} : token);
  }
  return sections.map(({title, tokens}) => ({
    title,
    callout: Object.keys(CALLOUT_PATTERNS).find((name) => CALLOUT_PATTERNS[name].test(title)),
    html: parser.parser(tokens),
  }));
}
