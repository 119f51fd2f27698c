import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {useSystemActions} from '../../components/useSystemActions';
import {createTargetUrl} from '../../database/targetIds';

/** Shares a content item's title, summary and app link with a colleague. */
export function ShareButton({item: {id, title, summary}}) {
  const {t} = useTranslation();
  const {shareText} = useSystemActions();
  const message = t('article.shareMessage', {title, summary, url: createTargetUrl(id)});
  return (
    <IconButton icon="share-variant-outline" label={t('common.share')} onPress={() => shareText({title, message})} />
  );
}
