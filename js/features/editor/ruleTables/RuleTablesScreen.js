import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {GroupedList} from '../../../components/GroupedList';
import {ListRow} from '../../../components/ListRow';
import {QueryView} from '../../../components/QueryView';
import {useReferenceQuery} from '../../../state/useReferenceQuery';
import {getEntryAppearance} from '../../../theme';
import {createEditorScreen} from '../EditorScreen';
import {listDefinitionsWithRules} from './ruleTableRepository';

const getDefinitionId = ({id}) => id;

function RuleTables() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <QueryView query={useReferenceQuery(['definitionsWithRules'], listDefinitionsWithRules)}>
      {(definitions) => (
        <GroupedList
          sections={[{items: definitions}]}
          getItemKey={getDefinitionId}
          renderItem={({id, name, version, details}) => (
            <ListRow
              {...getEntryAppearance({kind: 'calculator', details})}
              title={name}
              subtitle={`${t('editor.version', {version})} · ${details.sourceLabel}`}
              onPress={() => navigation.navigate('RuleTable', {calculatorId: id})}
            />
          )}
        />
      )}
    </QueryView>
  );
}

export const RuleTablesScreen = createEditorScreen('editor.ruleTables.title', RuleTables);
