import {Fragment, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {CardList} from '../../../components/Card';
import {FieldError} from '../../../components/FieldError';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {LabelNumber} from '../../atlas/LabelPin';
import {FieldFrame} from './FieldFrame';
import {LabeledPicture} from './LabeledPicture';
import {RecordCard} from './RecordCard';
import {removeAt, replaceAt} from './RecordListField';

function LabelRow({label: {text, description}, number, error, isSelected, onPress}) {
  const {t} = useTranslation();
  return (
    <CardList>
      <ListRow
        leading={<LabelNumber number={number} isSelected={isSelected} />}
        title={text || t('editor.labels.unnamed')}
        subtitle={description}
        onPress={onPress}
      >
        {error && <FieldError message={Object.values(error)[0].message} />}
      </ListRow>
    </CardList>
  );
}

/** A tap on the form's picture adds a label there, or moves the selected one. */
export function LabelsField({form, name, definition: {columns}, value: labels, onChange, ...frame}) {
  const {t} = useTranslation();
  const picture = useWatch({control: form.control, name: 'picture'});
  const [selection, setSelection] = useState({index: null});
  // The selected label is edited where it was tapped: below the picture, or in the list.
  const {index: selectedIndex, isMoving, isInList} = selection;
  const selectedLabel = labels[selectedIndex];
  const selectLabel = (index) => setSelection({index});

  function positionLabel(point) {
    onChange(
      isMoving ? replaceAt(labels, selectedIndex, {...selectedLabel, ...point}) : [...labels, {text: '', ...point}],
    );
    selectLabel(isMoving ? selectedIndex : labels.length);
  }

  function removeLabel() {
    onChange(removeAt(labels, selectedIndex));
    selectLabel(null);
  }

  if (!picture) {
    return (
      <FieldFrame {...frame}>
        <Notice message={t('editor.labels.needsPicture')} />
      </FieldFrame>
    );
  }
  const labelCard = selectedLabel && (
    <RecordCard
      name={name}
      columns={columns}
      index={selectedIndex}
      record={selectedLabel}
      error={frame.error?.[selectedIndex]}
      onChange={(label) => onChange(replaceAt(labels, selectedIndex, label))}
      onRemove={removeLabel}
    >
      <Button
        variant="tonal"
        isCompact
        icon="cursor-move"
        label={t(isMoving ? 'editor.labels.cancelMove' : 'editor.labels.move')}
        onPress={() => setSelection({...selection, isMoving: !isMoving})}
      />
    </RecordCard>
  );
  const instruction = t(isMoving ? 'editor.labels.tapToMove' : 'editor.labels.tapToAdd', {number: selectedIndex + 1});
  return (
    <FieldFrame {...frame}>
      <Notice tone={isMoving ? 'warning' : 'primary'} icon="gesture-tap" message={instruction} />
      <LabeledPicture
        picture={picture}
        labels={labels}
        description={t('editor.fields.picture')}
        pressLabel={instruction}
        selectedIndex={selectedIndex}
        onSelect={selectLabel}
        onPressPoint={positionLabel}
      />
      {!isInList && labelCard}
      {labels.map((label, index) => (
        <Fragment key={index}>
          {isInList && index === selectedIndex ? (
            labelCard
          ) : (
            <LabelRow
              label={label}
              number={index + 1}
              error={frame.error?.[index]}
              isSelected={index === selectedIndex}
              onPress={() => setSelection({index, isInList: true})}
            />
          )}
        </Fragment>
      ))}
    </FieldFrame>
  );
}
