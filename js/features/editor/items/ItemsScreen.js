import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import uuid from 'react-native-uuid';
import {useNavigation} from '@react-navigation/native';
import {listWithdrawnItems} from '../../../api/editing';
import {Button} from '../../../components/Button';
import {CardList} from '../../../components/Card';
import {ChipRow} from '../../../components/Chip';
import {EntryRow} from '../../../components/EntryRow';
import {BottomBar, ContentColumn, ScrollContent} from '../../../components/Screen';
import {SearchField} from '../../../components/SearchField';
import {GroupLabel} from '../../../components/SectionTitle';
import {ConnectionBanner} from '../../../components/ServerDataView';
import {spacing} from '../../../theme';
import {DraftRow} from '../DraftRow';
import {createEditorScreen} from '../EditorScreen';
import {EntryResults} from '../fields/EntryResults';
import {useEditorQuery} from '../useEditorRequests';
import {useStoredDrafts} from '../useStoredDrafts';
import {ITEM_DRAFT_PREFIX} from './formValues';
import {ITEM_KINDS} from './itemFields';

function RowSection({title, children}) {
  return (
    children.length > 0 && (
      <>
        <GroupLabel title={title} />
        <CardList>{children}</CardList>
      </>
    )
  );
}

function Items() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [kind, setKind] = useState(null);
  const kindOptions = ITEM_KINDS.map((value) => ({value, label: t(`taxonomy.kinds.${value}.plural`)}));
  const drafts = useStoredDrafts(ITEM_DRAFT_PREFIX);
  const withdrawnQuery = useEditorQuery(['withdrawnItems'], listWithdrawnItems);
  const openEditor = (params) => navigation.navigate('ItemEditor', params);
  return (
    <>
      <ContentColumn style={styles.search}>
        <SearchField value={text} onChangeText={setText} placeholder={t('editor.items.search')} />
      </ContentColumn>
      <ContentColumn hasGutter={false}>
        <ChipRow
          label={t('editor.fields.kind')}
          options={[{value: null, label: t('common.all')}, ...kindOptions]}
          value={kind}
          onChange={setKind}
        />
      </ContentColumn>
      <ScrollContent>
        <ConnectionBanner serverQuery={withdrawnQuery} offlineMessage={t('editor.console.offline')} />
        {text.trim() === '' && kind === null && (
          <>
            <RowSection title={t('editor.drafts.title')}>
              {drafts.map((draft) => (
                <DraftRow key={draft.id} draft={draft} onPress={() => openEditor(draft.values.params)} />
              ))}
            </RowSection>
            <RowSection title={t('editor.status.withdrawn')}>
              {(withdrawnQuery.data?.items ?? []).map((item) => (
                <EntryRow key={item.id} entry={item} onPress={() => openEditor({itemId: item.id})} />
              ))}
            </RowSection>
            <GroupLabel title={t('editor.items.published')} />
          </>
        )}
        <EntryResults
          kinds={kind ? [kind] : ITEM_KINDS}
          text={text}
          onSelect={({targetId}) => openEditor({itemId: targetId})}
        />
      </ScrollContent>
      <BottomBar>
        <Button icon="plus" label={t('editor.items.create')} onPress={() => openEditor({newItemKey: uuid.v4()})} />
      </BottomBar>
    </>
  );
}

export const ItemsScreen = createEditorScreen('editor.items.title', Items);

const styles = StyleSheet.create({search: {paddingBottom: spacing.xs}});
