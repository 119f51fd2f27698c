import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {useQuery} from '@tanstack/react-query';
import {ErrorState} from '../../components/EmptyState';
import {useBottomInset} from '../../components/Screen';
import {ArticleSkeleton} from '../../components/Skeleton';
import {useOpenTarget} from '../../components/useOpenTarget';
import {useSystemActions} from '../../components/useSystemActions';
import {parseTargetUrl} from '../../database/targetIds';
import {useServices} from '../../services/ServicesContext';
import {useReferenceQuery} from '../../state/useReferenceQuery';
import {typography, useTheme} from '../../theme';
import {loadArticle} from './loadArticle';
import {readFontUris} from './readFontUris';
import {renderArticle} from './renderArticle';

const MAX_FONT_SCALE = 2;

/** Fills its parent with a content item. With isForPatient the type is large and nothing links out. */
export function ArticleView({item, isForPatient = false}) {
  const services = useServices();
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const bottomInset = useBottomInset();
  const openTarget = useOpenTarget();
  const {openExternalUrl} = useSystemActions();
  const articleQuery = useReferenceQuery(['article', item], () => loadArticle(services, item), {gcTime: 0});
  const fontQuery = useQuery({
    queryKey: ['articleFonts'],
    queryFn: () => readFontUris(services.assets),
    staleTime: Infinity,
    gcTime: Infinity,
  });

  const fontSize = typography[isForPatient ? 'patient' : 'article'].fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  const article = fontQuery.isPending ? undefined : articleQuery.data;
  const html = useMemo(
    // An unreadable font must not block an article: without its files the system font is used.
    () =>
      article && renderArticle(article, {colors, fontUris: fontQuery.data ?? {}, fontSize, bottomInset, isForPatient}),
    [article, colors, fontQuery.data, fontSize, bottomInset, isForPatient],
  );

  function openLink(url) {
    const targetId = parseTargetUrl(url);
    return targetId ? openTarget(targetId) : openExternalUrl(url);
  }

  if (html) {
    return <services.HtmlView html={html} title={item.title} onLinkPress={openLink} />;
  }
  return articleQuery.isError ? <ErrorState onRetry={articleQuery.refetch} /> : <ArticleSkeleton />;
}
