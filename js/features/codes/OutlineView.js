import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/QueryView';
import {useReferenceQuery} from '../../state/useReferenceQuery';
import {formatRange} from './codeFormat';
import {CodeList, ListCaption} from './CodeList';
import {loadOutline} from './loadCodes';

export function OutlineView({system}) {
  const {t} = useTranslation();
  const query = useReferenceQuery(['codeOutline', system], (database) => loadOutline(database, system));
  return (
    <QueryView query={query}>
      {({eyeChapterCode, eyeCodes, otherChapters, release, isComplete}) => (
        <CodeList
          key={system}
          sections={[
            {title: t('codes.eyeChapter', {range: formatRange(eyeChapterCode)}), items: eyeCodes},
            {title: t('codes.otherChapters'), items: otherChapters},
          ]}
          footnote={!isComplete && t('codes.partialSet')}
        >
          <ListCaption>{t(`codes.releases.${system}`, {release})}</ListCaption>
        </CodeList>
      )}
    </QueryView>
  );
}
