import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {Card} from '../../components/Card';
import {useColumnCount} from '../../components/Grid';
import {OptionGrid} from '../../components/OptionGrid';
import {GroupLabel} from '../../components/SectionTitle';
import {Text} from '../../components/Text';
import {createThemedStyles, radii, spacing} from '../../theme';
import {FIXED_VALUES} from './codeAxes';
import {resolveSelections} from './codeBuilder';
import {CodeCard} from './CodeCard';
import {PinnedCode} from './CodeList';

// The first layout whose maxLabelLength fits every label of an axis applies.
const TILE_LAYOUTS = [
  {maxLabelLength: 7, minWidth: 68, maxColumnCount: 4},
  {maxLabelLength: 13, minWidth: 108, maxColumnCount: 3},
  {maxLabelLength: 50, minWidth: 138, maxColumnCount: 2},
  {maxLabelLength: Infinity, minWidth: 138, maxColumnCount: 1},
];

function AxisTiles({axis: {kind, values, selectedValue}, label, onChange}) {
  const {t} = useTranslation();
  const options = values.map((value) => ({value, label: kind in FIXED_VALUES ? t(`codes.values.${value}`) : value}));
  const layout = TILE_LAYOUTS.find(({maxLabelLength}) =>
    options.every((option) => option.label.length <= maxLabelLength),
  );
  const rowCount = Math.ceil(options.length / Math.min(useColumnCount(layout.minWidth), layout.maxColumnCount));
  return (
    <>
      <GroupLabel title={label} />
      <OptionGrid
        label={label}
        options={options}
        value={selectedValue}
        onChange={onChange}
        columnCount={Math.ceil(options.length / rowCount)}
      />
    </>
  );
}

/** Tiles that narrow candidates to one billable code, and that code. `header` is shown above the tiles. */
export function BuilderView({candidates, header, isResultPinned}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [selections, setSelections] = useState({});
  const {axes, code} = resolveSelections(candidates, selections);
  const firstTypeAxis = axes.find(({kind}) => kind === 'type');
  const getAxisLabel = (axis) =>
    t(`codes.axes.${axis.kind === 'type' && axis !== firstTypeAxis ? 'subtype' : axis.kind}`);
  const pendingAxis = axes.find(({selectedValue}) => !selectedValue);
  const Result = isResultPinned ? PinnedCode : CodeCard;

  function selectValue(axisKey, value) {
    Keyboard.dismiss();
    setSelections({...selections, [axisKey]: value});
  }

  return (
    <>
      {(header || axes.length > 0) && (
        <Card>
          {header}
          {axes.map((axis) => (
            <AxisTiles
              key={axis.axisKey}
              axis={axis}
              label={getAxisLabel(axis)}
              onChange={(value) => selectValue(axis.axisKey, value)}
            />
          ))}
        </Card>
      )}
      {code ? (
        <Result code={code} />
      ) : (
        <View style={styles.placeholder}>
          <Text color="muted" align="center">
            {t(`codes.prompts.${pendingAxis?.kind ?? 'type'}`)}
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
  },
}));
