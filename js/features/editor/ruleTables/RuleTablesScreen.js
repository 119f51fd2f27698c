import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import {GroupedList} from '../../../components/GroupedList';
import {ListRow} from '../../../components/ListRow';
import {QueryView} from '../../../components/QueryView';
import {calculatorDefinitionTable} from '../../../database/referenceTables';
import {useReferenceQuery} from '../../../state/useReferenceQuery';
import {getEntryAppearance} from '../../../theme';
import {createEditorScreen} from '../EditorScreen';

const getDefinitionId = ({id}) => id;

async function listDefinitionsWithRules(database) {
  const rows = await database.queryRows('SELECT * FROM calculator_definition ORDER BY name COLLATE NOCASE');
  return rows.map((row) => calculatorDefinitionTable.decodeRow(row)).filter(({ruleTable}) => !isEmpty(ruleTable));
}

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
