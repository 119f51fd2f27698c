import {useTranslation} from 'react-i18next';
import {keepPreviousData} from '@tanstack/react-query';
import {QueryView} from '../../components/QueryView';
import {Text} from '../../components/Text';
import {createTextFilter} from '../../database/search/filterByText';
import {useReferenceQuery} from '../../state/useReferenceQuery';
import {HighlightedText} from '../search/HighlightedText';
import {parseQuery} from '../search/parseQuery';
import {CodeList, ListCaption} from './CodeList';
import {CodeRow} from './CodeRow';
import {NoMatchState} from './NoMatchState';
import {MAX_RESULT_COUNT, searchCodes} from './searchCodes';

function ResultRow({code, searchedText}) {
  const tokens = parseQuery(searchedText).flatMap((spelling) => spelling.tokens);
  const [matchingName] = createTextFilter([code.title, ...code.aliases], String)(searchedText);
  return (
    <CodeRow code={code} tokens={tokens}>
      {code.aliases.includes(matchingName) && (
        <Text variant="secondary" color="muted">
          <HighlightedText text={matchingName} tokens={tokens} />
        </Text>
      )}
    </CodeRow>
  );
}

export function CodeSearchView({system, text, onChangeSystem}) {
  const {t} = useTranslation();
  const query = useReferenceQuery(['searchCodes', system, text], (database) => searchCodes(database, system, text), {
    placeholderData: keepPreviousData,
  });
  const otherSystem = system === 'icd10' ? 'icd9' : 'icd10';
  return (
    <QueryView query={query}>
      {({codes, searchedText, isCorrected}) =>
        codes.length > 0 ? (
          <CodeList
            key={searchedText}
            sections={[
              {title: t(`codes.releases.${system}`, {release: codes[codes.length - 1].release}), items: codes},
            ]}
            renderItem={(code) => <ResultRow code={code} searchedText={searchedText} />}
            footnote={codes.length === MAX_RESULT_COUNT && t('codes.resultLimit', {limit: MAX_RESULT_COUNT})}
          >
            {isCorrected && <ListCaption>{`${t('search.showingResultsFor')} ${searchedText}`}</ListCaption>}
          </CodeList>
        ) : (
          <NoMatchState
            actionLabel={t('codes.noMatch.searchSystem', {system: t(`taxonomy.codeSystems.${otherSystem}`)})}
            onAction={() => onChangeSystem(otherSystem)}
          />
        )
      }
    </QueryView>
  );
}
