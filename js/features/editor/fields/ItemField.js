import {memo} from 'react';
import {useController} from 'react-hook-form';
import {ITEM_FIELDS} from '../items/itemFields';
import {ChoiceField} from './ChoiceField';
import {EntryField} from './EntryField';
import {useFieldCaptions} from './FieldFrame';
import {ImageField, PictureField} from './ImageField';
import {LabelsField} from './LabelsField';
import {PlainTextField} from './PlainTextField';
import {RecordListField} from './RecordListField';
import {TextListField} from './TextListField';

const CONTROLS_BY_TYPE = {
  choice: ChoiceField,
  entry: EntryField,
  image: ImageField,
  labels: LabelsField,
  picture: PictureField,
  records: RecordListField,
  text: PlainTextField,
  texts: TextListField,
};

/** The control of the field `name` of ITEM_FIELDS, bound to a react-hook-form `form`. */
export const ItemField = memo(function BoundField({form, name}) {
  const {field, fieldState} = useController({control: form.control, name});
  const definition = ITEM_FIELDS[name];
  const Control = CONTROLS_BY_TYPE[definition.type];
  return (
    <Control
      {...useFieldCaptions(name)}
      form={form}
      name={name}
      definition={definition}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error}
    />
  );
});
