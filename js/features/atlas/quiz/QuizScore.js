import {useTranslation} from 'react-i18next';
import partition from 'lodash/partition';
import {Button} from '../../../components/Button';
import {CardList} from '../../../components/Card';
import {EntryRow} from '../../../components/EntryRow';
import {HeroCard} from '../../../components/HeroCard';
import {BottomBar, ScrollContent} from '../../../components/Screen';
import {GroupLabel} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';
import {formatPlateType} from '../plateText';

function PlateList({title, plates}) {
  return (
    plates.length > 0 && (
      <>
        <GroupLabel title={title} />
        <CardList>
          {plates.map((plate) => (
            <EntryRow key={plate.id} entry={plate} subtitle={formatPlateType(plate.details)} />
          ))}
        </CardList>
      </>
    )
  );
}

export function QuizScore({questions, answerIds, onRestart}) {
  const {t} = useTranslation();
  const answers = questions.map(({plate}, index) => ({...plate, isCorrect: answerIds[index] === plate.id}));
  const [correctPlates, missedPlates] = partition(answers, 'isCorrect');
  return (
    <>
      <ScrollContent>
        <HeroCard>
          <Text color="onBrandMuted">{t('atlas.quiz.yourScore')}</Text>
          <Text role="heading" variant="result" color="onBrand">
            {t('atlas.position', {number: correctPlates.length, total: questions.length})}
          </Text>
          <Text color="onBrandMuted">
            {t(missedPlates.length > 0 ? 'atlas.quiz.missedFirst' : 'atlas.quiz.allCorrect')}
          </Text>
        </HeroCard>
        <PlateList title={t('atlas.quiz.toReview')} plates={missedPlates} />
        <PlateList title={t('atlas.quiz.correct')} plates={correctPlates} />
      </ScrollContent>
      <BottomBar>
        <Button icon="refresh" label={t('atlas.quiz.again')} onPress={onRestart} />
      </BottomBar>
    </>
  );
}
