import difference from 'lodash/difference';
import xor from 'lodash/xor';
import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {CardList} from '../../../components/Card';
import {CheckboxRow} from '../../../components/CheckboxRow';
import {GroupLabel} from '../../../components/SectionTitle';
import {Sheet} from '../../../components/Sheet';
import {useKeypad} from '../../calculators/keypad/KeypadContext';
import {DEFAULT_TEST_KEYS, SECTIONS_BY_STEP} from '../state/sections';
import {useWorkup} from '../state/WorkupContext';
import {findField} from '../text/describeFields';

function TestCheckbox({testKey}) {
  const {t} = useTranslation();
  const {definition, draft, editDraft} = useWorkup();
  const {label, hint} = findField(definition, testKey) ?? t(`dryEye.addTest.tests.${testKey}`, {returnObjects: true});
  return (
    <CheckboxRow
      title={label}
      subtitle={hint}
      value={draft.testKeys.includes(testKey)}
      onChange={() => editDraft({testKeys: xor(draft.testKeys, [testKey])})}
    />
  );
}

/** Opens the list of a step's optional tests. Removing a test hides its values but keeps them in the draft. */
export function AddTestButton({step}) {
  const {t} = useTranslation();
  const {closeKeypad} = useKeypad();
  const [isVisible, setIsVisible] = useState(false);
  const closeSheet = () => setIsVisible(false);
  const sections = SECTIONS_BY_STEP[step]
    .map(({id, testKeys}) => ({id, testKeys: difference(testKeys, DEFAULT_TEST_KEYS)}))
    .filter(({testKeys}) => testKeys.length > 0);

  function openSheet() {
    closeKeypad();
    setIsVisible(true);
  }

  return (
    <>
      <Button variant="tonal" icon="plus" label={t('dryEye.addTest.title')} onPress={openSheet} />
      <Sheet
        title={t('dryEye.addTest.title')}
        isVisible={isVisible}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        {sections.map(({id, testKeys}) => (
          <Fragment key={id}>
            <GroupLabel title={t(`dryEye.sections.${id}`)} />
            <CardList>
              {testKeys.map((testKey) => (
                <TestCheckbox key={testKey} testKey={testKey} />
              ))}
            </CardList>
          </Fragment>
        ))}
      </Sheet>
    </>
  );
}
