import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {CardList} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {ScrollContent} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {LargeType} from '../LargeType';
import {AnswerKeys} from '../run/AnswerKeys';
import {TestHeader} from '../run/TestHeader';
import {TestLayout} from '../run/TestLayout';
import {calculateOptotypeHeightMm, createChart, OPTOTYPES_PER_LINE} from './chart';
import {OptotypeLine} from './OptotypeLine';
import optotypes from './optotypes.json';
import {applyAnswers, isLinePassed} from './scoreAcuityTest';

const LOW_VISION_GRADES = ['CF', 'HM', 'LP', 'NLP', 'untested'];

function LowVisionGrades({onSelect}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'visionTests.acuity.lowVision'});
  return (
    <ScrollContent>
      <Text variant="patient">{t('message')}</Text>
      <CardList>
        {LOW_VISION_GRADES.map((grade) => (
          <ListRow key={grade} title={<LargeType>{t(`grades.${grade}`)}</LargeType>} onPress={() => onSelect(grade)} />
        ))}
      </CardList>
    </ScrollContent>
  );
}

export function AcuityTest({settings: {chartType}, display, onFinish, onClose}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'visionTests.acuity'});
  const [chart] = useState(() => createChart(chartType, display));
  const [answers, setAnswers] = useState([]);
  const {lines, currentLine} = applyAnswers(chart, chartType, answers);
  const currentIndex = answers.length % OPTOTYPES_PER_LINE;
  const keys = Object.keys(optotypes[chartType]).map((value) =>
    chartType === 'letters'
      ? {value, label: value}
      : {value, label: t(`directions.${value}`), icon: `arrow-${value}-bold`},
  );
  const undoButton = (
    <IconButton
      icon="undo"
      label={t('undo')}
      disabled={answers.length === 0}
      onPress={() => setAnswers(answers.slice(0, -1))}
    />
  );

  function addAnswer(answer) {
    const nextAnswers = [...answers, answer];
    const next = applyAnswers(chart, chartType, nextAnswers);
    const hasResult = !next.currentLine && next.lines.some((line) => isLinePassed(line, chartType));
    return hasResult ? onFinish({lines: next.lines}) : setAnswers(nextAnswers);
  }

  if (!currentLine) {
    return (
      <>
        <TestHeader title={t('lowVision.title')} onClose={onClose} action={undoButton} />
        <LowVisionGrades onSelect={(lowVisionGrade) => onFinish({lines, lowVisionGrade})} />
      </>
    );
  }
  return (
    <TestLayout
      title={t('progress', {lineNumber: lines.length + 1, number: currentIndex + 1, total: OPTOTYPES_PER_LINE})}
      progress={answers.length / (OPTOTYPES_PER_LINE * (chart.length - 1))}
      onClose={onClose}
      action={undoButton}
      renderStimulus={(area) => (
        <View accessible role="img" aria-label={t('chart')}>
          <OptotypeLine
            chartType={chartType}
            symbols={currentLine.symbols}
            currentIndex={currentIndex}
            size={calculateOptotypeHeightMm(currentLine.logMar) * display.unitsPerMm}
            {...area}
          />
        </View>
      )}
    >
      <Text variant="article" color="muted" align="center" maxFontSizeMultiplier={1}>
        {t(`prompts.${chartType}`)}
      </Text>
      <AnswerKeys keys={keys} onPress={addAnswer} />
      <Button variant="tonal" label={t('cannotTell')} onPress={() => addAnswer(null)} />
    </TestLayout>
  );
}
