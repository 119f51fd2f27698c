import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {GroupedList} from '../../components/GroupedList';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import licenses from './licenses.json';

const SECTIONS = [{items: licenses}];
const getPackageName = ({name}) => name;

export function LicensesScreen() {
  const {t} = useTranslation();
  const [selected, setSelected] = useState(null);
  return (
    <Screen>
      <ScreenHeader title={t('me.about.licenses')} />
      <GroupedList
        sections={SECTIONS}
        getItemKey={getPackageName}
        renderItem={(entry) => (
          <ListRow
            title={entry.name}
            subtitle={entry.license}
            onPress={entry.text ? () => setSelected(entry) : undefined}
          />
        )}
      />
      {selected && (
        <Sheet isVisible title={selected.name} onClose={() => setSelected(null)}>
          <Text variant="secondary" selectable>
            {selected.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
