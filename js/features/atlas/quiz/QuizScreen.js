import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {ProgressBar} from '../../../components/ProgressBar';
import {QueryView} from '../../../components/QueryView';
import {ContentColumn, Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {Text} from '../../../components/Text';
import {spacing, viewerTheme} from '../../../theme';
import {useContentItems} from '../../reference/useContentItems';
import {PlateSkeleton} from '../PlateSkeleton';
import {QuizQuestion} from './QuizQuestion';
import {QuizScore} from './QuizScore';
import {useQuiz} from './useQuiz';

function Quiz({allPlates, plateIds}) {
  const {t} = useTranslation();
  const plates = allPlates.filter(({id}) => plateIds.includes(id));
  const {questions, answerIds, index, answerQuestion, showNextQuestion, restartQuiz} = useQuiz(plates, allPlates);
  if (index === questions.length) {
    return <QuizScore questions={questions} answerIds={answerIds} onRestart={restartQuiz} />;
  }
  return (
    <>
      <ContentColumn style={styles.progress}>
        <ProgressBar fraction={answerIds.length / questions.length} style={styles.progressBar} />
        <Text variant="secondary" color="muted">
          {t('atlas.position', {number: index + 1, total: questions.length})}
        </Text>
      </ContentColumn>
      <QuizQuestion
        key={index}
        question={questions[index]}
        answerId={answerIds[index]}
        isLast={index === questions.length - 1}
        onAnswer={answerQuestion}
        onNext={showNextQuestion}
      />
    </>
  );
}

export function QuizScreen({route}) {
  const {t} = useTranslation();
  return (
    <ThemeProvider theme={viewerTheme}>
      <Screen>
        <ScreenHeader title={t('atlas.quiz.title')} backIcon="close" />
        <QueryView query={useContentItems('atlas')} skeleton={<PlateSkeleton />}>
          {(allPlates) => <Quiz allPlates={allPlates} plateIds={route.params.plateIds} />}
        </QueryView>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  progress: {flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.sm},
  progressBar: {flex: 1},
});
