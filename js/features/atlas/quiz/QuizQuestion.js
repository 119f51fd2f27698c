import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {OptionGrid} from '../../../components/OptionGrid';
import {Text} from '../../../components/Text';
import {ZoomPager} from '../../../components/ZoomPager';
import {spacing} from '../../../theme';
import {LabelScrollView} from '../LabelScrollView';
import {PictureCaption} from '../PictureCaption';
import {PlateLayout} from '../PlateLayout';
import {PlatePicture} from '../PlatePicture';
import {formatPlateView} from '../plateText';
import {useLabelSelection} from '../useLabelSelection';

const SHORT_WINDOW_HEIGHT = 760;

function Choices({plate, choices, onAnswer}) {
  const columnCount = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 2 : 1;
  const {t} = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View>
        <Text role="heading" variant="section">
          {t('atlas.quiz.question')}
        </Text>
        <Text variant="secondary" color="muted">
          {formatPlateView(plate.details)}
        </Text>
      </View>
      <OptionGrid
        label={t('atlas.quiz.question')}
        options={choices.map(({id, title}) => ({value: id, label: title}))}
        onChange={onAnswer}
        columnCount={columnCount}
      />
    </ScrollView>
  );
}

function Verdict({plate, answer}) {
  const {t} = useTranslation();
  return (
    <View style={styles.verdict}>
      {answer.id === plate.id ? (
        <Notice tone="success" icon="check-circle" message={t('atlas.quiz.correct')} />
      ) : (
        <Notice tone="error" icon="close-circle" message={t('atlas.quiz.incorrect', {answer: answer.title})} />
      )}
      <Text role="heading" variant="section">
        {plate.title}
      </Text>
    </View>
  );
}

export function QuizQuestion({question: {plate, choices}, answerId, isLast, onAnswer, onNext}) {
  const {t} = useTranslation();
  const {selection, selectRow, selectPin} = useLabelSelection(plate.id);
  const answer = choices.find(({id}) => id === answerId);

  function renderPage({frame, inverseScale}) {
    return (
      <PlatePicture
        plate={plate}
        description={answer ? plate.summary : t('atlas.quiz.picture')}
        showsLabels={Boolean(answer)}
        frame={frame}
        inverseScale={inverseScale}
        selectedIndex={selection.index}
        onSelect={selectPin}
      />
    );
  }

  const picture = (
    <>
      <ZoomPager renderPage={renderPage} />
      <PictureCaption label={plate.details.credit} />
    </>
  );

  return (
    <PlateLayout picture={picture}>
      {answer ? (
        <>
          <LabelScrollView
            header={<Verdict plate={plate} answer={answer} />}
            labels={plate.details.labels}
            selection={selection}
            onSelect={selectRow}
          >
            <Text color="muted">{plate.summary}</Text>
          </LabelScrollView>
          <Button
            label={t(isLast ? 'atlas.quiz.seeScore' : 'atlas.quiz.next')}
            trailingIcon="arrow-right"
            onPress={onNext}
            style={styles.next}
          />
        </>
      ) : (
        <Choices plate={plate} choices={choices} onAnswer={onAnswer} />
      )}
    </PlateLayout>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingHorizontal: spacing.lg},
  verdict: {gap: spacing.md},
  next: {marginHorizontal: spacing.lg},
});
