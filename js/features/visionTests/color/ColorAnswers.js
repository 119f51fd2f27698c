import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Grid} from '../../../components/Grid';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {createThemedStyles, radii, spacing} from '../../../theme';
import {PLATES} from './plates';

function AnswerTile({plate: {number, answer}, response}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'visionTests.color'});
  const styles = useStyles();
  const isCorrect = response === answer;
  const values = {number, answer: answer || t('none'), response: response || t('none')};
  return (
    <View
      accessible
      role="group"
      aria-label={t(isCorrect ? 'correctAnswer' : 'wrongAnswer', values)}
      style={[styles.tile, !isCorrect && styles.wrongTile]}
    >
      <Text variant="caption" color={isCorrect ? 'muted' : 'error'}>
        {t('plate', values)}
      </Text>
      <View style={styles.response}>
        <Icon name={isCorrect ? 'check' : 'close'} size={14} color={isCorrect ? 'success' : 'error'} />
        <Text weight="semibold" color={isCorrect ? 'text' : 'error'}>
          {values.response}
        </Text>
      </View>
      {!isCorrect && (
        <Text variant="caption" color="error" align="center">
          {t('expected', values)}
        </Text>
      )}
    </View>
  );
}

export function ColorAnswers({inputs: {answers}}) {
  return (
    <Grid minCellWidth={62} maxColumnCount={4}>
      {answers.map((response, index) => (
        <AnswerTile key={index} plate={PLATES[index]} response={response} />
      ))}
    </Grid>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  wrongTile: {borderColor: colors.errorContainer, backgroundColor: colors.errorContainer},
  response: {flexDirection: 'row', alignItems: 'center', gap: 2},
}));
