import {useTranslation} from 'react-i18next';
import {keepPreviousData} from '@tanstack/react-query';
import {Notice} from '../../components/Notice';
import {QueryView} from '../../components/QueryView';
import {useOpenTarget} from '../../components/useOpenTarget';
import {useReferenceQuery} from '../../state/useReferenceQuery';
import {CodeCaption, CodeList, ListCaption} from './CodeList';
import {findCodesById} from './codeRepository';
import {CodeRow} from './CodeRow';
import {convertText} from './conversion';
import {ConversionList} from './ConversionList';
import {NoMatchState} from './NoMatchState';

const COMMON_CODE_IDS = ['365.11', '366.16', '375.15', '362.52', '362.04', '250.52'].map((code) => `icd9:${code}`);

function SourceList({title, codes, onSelect, children}) {
  return (
    <CodeList
      key={codes[0]?.id}
      sections={[{title, items: codes}]}
      renderItem={(code) => <CodeRow code={code} action={null} hasChevron onPress={() => onSelect(code.code)} />}
    >
      {children}
    </CodeList>
  );
}

function Outcome({outcome: {type, conversion, source, codes, icd10Code}, onChangeText}) {
  const {t} = useTranslation();
  const openTarget = useOpenTarget();
  switch (type) {
    case 'conversion':
      return <ConversionList conversion={conversion} header={<CodeCaption code={conversion.source} />} />;
    case 'heading':
      return (
        <SourceList title={t('codes.convert.chooseSource')} codes={codes} onSelect={onChangeText}>
          <CodeCaption code={source} />
          <Notice tone="info" message={t('codes.convert.heading', {code: source.code})} />
        </SourceList>
      );
    case 'suggestions':
      return <SourceList title={t('codes.convert.chooseSource')} codes={codes} onSelect={onChangeText} />;
    default:
      return icd10Code ? (
        <NoMatchState
          message={t('codes.noMatch.isIcd10', {code: icd10Code.code})}
          actionLabel={t('codes.noMatch.open', {code: icd10Code.code})}
          onAction={() => openTarget(icd10Code.id)}
        />
      ) : (
        <NoMatchState actionLabel={t('codes.noMatch.tryAnother')} onAction={() => onChangeText('')} />
      );
  }
}

export function ConvertView({text, onChangeText}) {
  const query = useReferenceQuery(['convertCode', text], (database) => convertText(database, text), {
    placeholderData: keepPreviousData,
  });
  return <QueryView query={query}>{(outcome) => <Outcome outcome={outcome} onChangeText={onChangeText} />}</QueryView>;
}

/** What Convert shows until something is typed. */
export function ConvertIntroduction({onSelect}) {
  const {t} = useTranslation();
  const query = useReferenceQuery(['commonIcd9Codes'], (database) => findCodesById(database, COMMON_CODE_IDS));
  return (
    <QueryView query={query}>
      {(codes) => (
        <SourceList title={t('codes.convert.common')} codes={codes} onSelect={onSelect}>
          <ListCaption>{t('codes.convert.introduction')}</ListCaption>
        </SourceList>
      )}
    </QueryView>
  );
}
