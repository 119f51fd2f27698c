import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {BottomBar} from '../../components/Screen';
import {ArticleView} from '../article/ArticleView';
import {findItemTestName} from '../visionTests/visionTests';
import {SymptomCardView} from './symptomCard/SymptomCardView';

/** A patient-facing item in large type and without links. The page of a vision test calls onStartTest(testName). */
export function PatientItemView({item, onStartTest}) {
  const {t} = useTranslation();
  const ItemView = item.kind === 'symptomCard' ? SymptomCardView : ArticleView;
  const testName = findItemTestName(item);
  return (
    <>
      <ItemView item={item} isForPatient />
      {testName && (
        <BottomBar>
          <Button label={t('visionTests.start')} onPress={() => onStartTest(testName)} />
        </BottomBar>
      )}
    </>
  );
}
