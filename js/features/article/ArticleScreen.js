import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {BookmarkButton} from '../bookmarks/BookmarkButton';
import {SuggestEditButton} from '../contributions/SuggestEditButton';
import {PatientActions} from '../patient/PatientActions';
import {useRecordRecent} from '../recents/useRecents';
import {ArticleView} from './ArticleView';
import {ShareButton} from './ShareButton';

export function ArticleScreen({item}) {
  useRecordRecent(item.id);
  return (
    <Screen>
      <ScreenHeader>
        <BookmarkButton targetId={item.id} />
        <ShareButton item={item} />
        <SuggestEditButton item={item} />
      </ScreenHeader>
      <ArticleView item={item} />
      <PatientActions item={item} />
    </Screen>
  );
}
