import groupBy from 'lodash/groupBy';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../../components/Card';
import {EntryRow} from '../../../components/EntryRow';
import {Notice} from '../../../components/Notice';
import {QueryView} from '../../../components/QueryView';
import {GroupLabel} from '../../../components/SectionTitle';
import {Sheet} from '../../../components/Sheet';
import {useOpenTarget} from '../../../components/useOpenTarget';
import {useListEntries} from '../../../state/useListEntries';

/** The drug and treatment articles of a plan option, and its patient page. */
export function PlanLinksSheet({title, itemIds, onClose}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'dryEye.plan'});
  const openTarget = useOpenTarget();
  const query = useListEntries(itemIds);

  function openEntry({targetId}) {
    onClose();
    openTarget(targetId);
  }

  function renderEntries(entries) {
    if (entries.length === 0) {
      return <Notice message={t('noArticles')} />;
    }
    const entriesByAudience = groupBy(entries, ({kind}) => (kind === 'education' ? 'patient' : 'clinician'));
    return Object.entries(entriesByAudience).map(([audience, audienceEntries]) => (
      <Fragment key={audience}>
        <GroupLabel title={t(`audiences.${audience}`)} />
        <CardList>
          {audienceEntries.map((entry) => (
            <EntryRow key={entry.targetId} entry={entry} onPress={() => openEntry(entry)} />
          ))}
        </CardList>
      </Fragment>
    ));
  }

  return (
    <Sheet title={title} isVisible onClose={onClose}>
      <QueryView query={query}>{renderEntries}</QueryView>
    </Sheet>
  );
}
