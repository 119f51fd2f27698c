import range from 'lodash/range';
import {useWindowDimensions} from 'react-native';
import {FieldError} from '../../../components/FieldError';
import {OptionGrid} from '../../../components/OptionGrid';
import {InputRow} from './InputRow';

// Estimates that keep the longest word of a tile on one line.
const CHARACTER_WIDTH = 7;
const TILE_SPACING = 18;
const FORM_MARGINS = 60;

function listOptions({options, min, max}) {
  return options
    ? options.map(({value, label, hint}) => ({value, label, description: hint}))
    : range(min, max + 1).map((count) => ({value: count, label: String(count)}));
}

function useColumnCount(options) {
  const {width, fontScale} = useWindowDimensions();
  const labels = options.map((option) => option.label);
  const countFittingColumns = (texts) => {
    const textWidth = Math.max(...texts.map((text) => text.length)) * CHARACTER_WIDTH * fontScale;
    return Math.max(1, Math.floor((width - FORM_MARGINS) / (textWidth + TILE_SPACING)));
  };
  if (countFittingColumns(labels) >= options.length) {
    return options.length;
  }
  const words = labels.flatMap((label) => label.split(' '));
  return Math.min(options.length === 4 ? 2 : 3, countFittingColumns(words));
}

/** Tiles for a choice or a small count. Outside a section, the section heading is its label. */
export function ChoiceField({field, value, error, onChange}) {
  const options = listOptions(field);
  const tiles = (
    <OptionGrid
      label={field.label}
      options={options}
      value={value ?? field.default}
      onChange={onChange}
      columnCount={useColumnCount(options)}
      isRequired={field.initial !== undefined}
    />
  );
  if (field.section) {
    return (
      <InputRow label={field.label} hint={field.hint} error={error?.message} isStacked>
        {tiles}
      </InputRow>
    );
  }
  return (
    <>
      {tiles}
      {error && <FieldError message={error.message} />}
    </>
  );
}
