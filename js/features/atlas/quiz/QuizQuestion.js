import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {OptionGrid} from '../../../components/OptionGrid';
import {Text} from '../../../components/Text';
import {ZoomPager} from '../../../components/ZoomPager';
import {spacing} from '../../../theme';
import {LabelList} from '../LabelList';
import {PictureCaption} from '../PictureCaption';
import {PlatePanel} from '../PlatePanel';
import {PlatePicture} from '../PlatePicture';
import {formatPlateView} from '../plateText';

const PANEL_HEIGHT_FRACTION = 0.43;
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

export function QuizQuestion({question: {plate, choices}, answerId, isLast, onAnswer, onNext}) {
  const {t} = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const answer = choices.find(({id}) => id === answerId);
  const isCorrect = answerId === plate.id;

  function renderPage({frame, inverseScale}) {
    return (
      <PlatePicture
        plate={plate}
        description={answer ? plate.summary : t('atlas.quiz.picture')}
        showsLabels={Boolean(answer)}
        frame={frame}
        inverseScale={inverseScale}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    );
  }

  return (
    <>
      <View style={styles.picture}>
        <ZoomPager renderPage={renderPage} />
        <PictureCaption label={plate.details.credit} />
      </View>
      <PlatePanel heightFraction={PANEL_HEIGHT_FRACTION}>
        {answer ? (
          <>
            <ScrollView contentContainerStyle={styles.content}>
              <View>
                <Notice
                  tone={isCorrect ? 'success' : 'error'}
                  icon={isCorrect ? 'check-circle' : 'close-circle'}
                  title={plate.title}
                  message={isCorrect ? t('atlas.quiz.correct') : t('atlas.quiz.incorrect', {answer: answer.title})}
                />
                <LabelList labels={plate.details.labels} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
              </View>
              <Text color="muted">{plate.summary}</Text>
            </ScrollView>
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
      </PlatePanel>
    </>
  );
}

const styles = StyleSheet.create({
  picture: {flex: 1},
  content: {gap: spacing.md, paddingHorizontal: spacing.lg},
  next: {marginHorizontal: spacing.lg},
});
