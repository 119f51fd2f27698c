import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {keepPreviousData} from '@tanstack/react-query';
import keyBy from 'lodash/keyBy';
import union from 'lodash/union';
import without from 'lodash/without';
import {CardList} from '../../../components/Card';
import {EntryRow} from '../../../components/EntryRow';
import {IconButton} from '../../../components/IconButton';
import {useListEntries} from '../../../state/useListEntries';
import {listTargetIds} from '../items/fieldValues';
import {AddButton} from './AddButton';
import {EntryPickerSheet} from './EntryPickerSheet';
import {FieldFrame} from './FieldFrame';

/** Shows the items, calculators or codes that a field refers to by name, and chooses them from the reference. */
export function EntryField({name, definition: {kind, targetPrefix, isList}, value, onChange, ...frame}) {
  const {t} = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const targetIds = listTargetIds(name, value);
  const query = useListEntries(targetIds, {placeholderData: keepPreviousData});
  const entriesByTargetId = keyBy(query.data, 'targetId');
  const missingEntry = {kind: 'wiki', title: query.isFetching ? '' : t('editor.entries.unavailable'), details: {}};

  function changeTargets(nextTargetIds) {
    const ids = nextTargetIds.map((targetId) => targetId.slice(targetPrefix.length));
    onChange(isList ? ids : (ids.at(-1) ?? null));
  }

  function renderRow(targetId) {
    const entry = entriesByTargetId[targetId] ?? missingEntry;
    const removeButton = (
      <IconButton
        icon="close"
        color="muted"
        label={t('editor.removeNamed', {title: entry.title})}
        onPress={() => changeTargets(without(targetIds, targetId))}
      />
    );
    return <EntryRow key={targetId} entry={entry} subtitleLineCount={1} onPress={undefined} action={removeButton} />;
  }

  return (
    <FieldFrame {...frame}>
      {targetIds.length > 0 && <CardList>{targetIds.map(renderRow)}</CardList>}
      {(isList || value === null) && (
        <AddButton label={t(`editor.add.${kind}`)} onPress={() => setIsPickerOpen(true)} />
      )}
      {isPickerOpen && (
        <EntryPickerSheet
          title={frame.label}
          kinds={[kind]}
          onSelect={({targetId}) => changeTargets(union(targetIds, [targetId]))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
