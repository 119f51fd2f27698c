import {useTranslation} from 'react-i18next';
import compact from 'lodash/compact';
import keyBy from 'lodash/keyBy';
import uniq from 'lodash/uniq';
import {parseTargetUrl} from '../../../database/targetIds';
import {useListEntries} from '../../../state/useListEntries';

const LINK_PATTERN = /\[([^[\]]+)\]\(canthus:\/\/[^\s)]+\)/g;
// A changed part may hold only the end of a link or an image.
const LINK_TARGET_PATTERN = /\]\((canthus:\/\/[^\s)]+)\)/g;
const IMAGE_TARGET_PATTERN = /\]\([\w-]+\.(?:jpg|png|webp)\)/g;

/** Returns formatPart({type, text}) for a diff of markdownTexts. It names a link's target only where that has changed. */
export function useReadableMarkdown(markdownTexts) {
  const {t} = useTranslation();
  const urls = Array.from(markdownTexts.join('\n').matchAll(LINK_TARGET_PATTERN), ([, url]) => url);
  const entriesByTargetId = keyBy(useListEntries(uniq(compact(urls.map(parseTargetUrl)))).data, 'targetId');

  function describeLink(_, url) {
    const title = entriesByTargetId[parseTargetUrl(url)]?.title ?? url;
    return `] ${t('editor.diff.link', {title})}`;
  }

  return ({type, text}) =>
    (type === 'same' ? text.replace(LINK_PATTERN, '$1') : text)
      .replace(LINK_TARGET_PATTERN, describeLink)
      .replace(IMAGE_TARGET_PATTERN, `] ${t('editor.diff.picture')}`)
      .replaceAll('![', '[');
}
