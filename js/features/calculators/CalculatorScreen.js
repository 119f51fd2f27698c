import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionTitle} from '../../components/SectionTitle';
import {createCalculatorTargetId} from '../../database/targetIds';
import {showSnackbar} from '../../state/snackbarStore';
import {BookmarkButton} from '../bookmarks/BookmarkButton';
import {DryEyeScreen} from '../dryEye/DryEyeScreen';
import {useRecordRecent} from '../recents/useRecents';
import {CalculatorInfoSheet} from './CalculatorInfoSheet';
import {CalculatorStatusScreen} from './CalculatorStatusScreen';
import {CalculatorForm} from './form/CalculatorForm';
import {createInitialInputs, listInputIds, normalizeInputs} from './form/formInputs';
import {calculateResult} from './formulas';
import {listActiveFields} from './formulas/activeFields';
import {KeypadLayout} from './keypad/KeypadLayout';
import {hasPresenter, presentResult} from './presenters';
import {BlockedResult} from './result/BlockedResult';
import {formatNote} from './result/formatNote';
import {ResultActions} from './result/ResultActions';
import {ResultSheet} from './result/ResultSheet';
import {SourceBadge} from './result/SourceBadge';
import {useSaveAction} from './result/useSaveAction';
import {UsageNote} from './UsageNote';
import {useCalculatorDefinition} from './useCalculatorDefinition';
import {useHeaderFit} from './useHeaderFit';

function LiveResult({definition, inputs, result, onOpenInfo}) {
  const presentation = presentResult(definition.id, {inputs, result});
  const createSaveAction = useSaveAction();
  const saveAction = createSaveAction({
    definition,
    inputs,
    result,
    headline: `${presentation.headline} · ${presentation.summary}`,
  });
  return (
    <ResultSheet
      presentation={presentation}
      sourceBadge={<SourceBadge definition={definition} onPress={onOpenInfo} />}
      actions={<ResultActions note={formatNote({definition, inputs, presentation})} mainAction={saveAction} />}
    />
  );
}

function FormCalculator({definition, initialInputs}) {
  const {t} = useTranslation();
  const fields = definition.inputsSchema;
  const targetId = createCalculatorTargetId(definition.id);
  const [inputs, setInputs] = useState({...createInitialInputs(fields), ...initialInputs});
  const [clearCount, setClearCount] = useState(0);
  const [isInfoVisible, setIsInfoVisible] = useState(false);
  const isTitleInHeader = useHeaderFit(definition.name);
  const result = calculateResult(definition, inputs);
  const openInfo = () => setIsInfoVisible(true);
  useRecordRecent(targetId);

  function clearInputs() {
    setInputs(createInitialInputs(fields));
    setClearCount(clearCount + 1);
    showSnackbar(t('calculators.cleared'), {label: t('common.undo'), onPress: () => setInputs(inputs)});
  }

  const footer = result.errors ? (
    <BlockedResult fields={fields} inputs={inputs} errors={result.errors} />
  ) : (
    <LiveResult
      definition={definition}
      inputs={normalizeInputs(fields, inputs)}
      result={result}
      onOpenInfo={openInfo}
    />
  );
  return (
    <Screen>
      <ScreenHeader title={isTitleInHeader ? definition.name : undefined}>
        <IconButton icon="refresh" label={t('calculators.clear')} onPress={clearInputs} />
        <BookmarkButton targetId={targetId} />
        <IconButton icon="information-outline" label={t('calculators.info.open')} onPress={openInfo} />
      </ScreenHeader>
      <KeypadLayout key={clearCount} inputIds={listActiveFields(fields, inputs).flatMap(listInputIds)} footer={footer}>
        {!isTitleInHeader && <SectionTitle title={definition.name} />}
        <CalculatorForm definition={definition} inputs={inputs} errors={result.errors} onChange={setInputs} />
        <UsageNote definition={definition} onOpenInfo={openInfo} />
      </KeypadLayout>
      <CalculatorInfoSheet definition={definition} isVisible={isInfoVisible} onClose={() => setIsInfoVisible(false)} />
    </Screen>
  );
}

export function CalculatorScreen({route}) {
  const {calculatorId, initialInputs} = route.params;
  const query = useCalculatorDefinition(calculatorId);
  if (query.data && calculatorId === 'dryEye') {
    return <DryEyeScreen definition={query.data} params={route.params} />;
  }
  if (!query.data || !hasPresenter(calculatorId)) {
    return <CalculatorStatusScreen query={query} subject="calculator" />;
  }
  return <FormCalculator key={calculatorId} definition={query.data} initialInputs={initialInputs} />;
}
