import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Badge} from '../../../components/Badge';
import {CardList} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {createThemedStyles, spacing, useTheme} from '../../../theme';
import {findChartLine, OPTOTYPE_GRID_SIZE} from './chart';
import optotypes from './optotypes.json';
import {countCorrect, isLinePassed} from './scoreAcuityTest';

const SYMBOL_SIZE = 13;
const LARGE_SYMBOL_SIZE = 20;

function LineRow({line, chartType}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'visionTests'});
  const {colors} = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const symbolSize = isLargeText ? LARGE_SYMBOL_SIZE : SYMBOL_SIZE;
  const isPassed = isLinePassed(line, chartType);
  return (
    <View accessible style={styles.row}>
      <Text weight="semibold" style={isLargeText ? styles.fullWidthLabel : styles.label}>
        {findChartLine(line.logMar).snellen}
      </Text>
      {line.symbols.map((symbol, index) => {
        const isMissed = symbol !== line.answers[index];
        return (
          <View key={index} aria-hidden style={[styles.symbol, isMissed && styles.missedSymbol]}>
            <Svg width={symbolSize} height={symbolSize} viewBox={`0 0 ${OPTOTYPE_GRID_SIZE} ${OPTOTYPE_GRID_SIZE}`}>
              <Path d={optotypes[chartType][symbol]} fill={isMissed ? colors.error : colors.text} />
            </Svg>
          </View>
        );
      })}
      <Badge
        tone={isPassed ? 'success' : 'error'}
        icon={isPassed ? 'check' : 'close'}
        label={t('fraction', {score: countCorrect(line), total: line.symbols.length})}
        style={styles.badge}
      />
    </View>
  );
}

export function AcuityLines({inputs: {lines, chartType}}) {
  return (
    <CardList>
      {lines.map((line) => (
        <LineRow key={line.logMar} line={line} chartType={chartType} />
      ))}
    </CardList>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  label: {flexGrow: 1},
  fullWidthLabel: {width: '100%'},
  symbol: {paddingTop: 5, paddingBottom: 3, borderBottomWidth: 2, borderBottomColor: colors.surface},
  missedSymbol: {borderBottomColor: colors.error},
  badge: {minWidth: 74, marginLeft: spacing.xs},
}));
