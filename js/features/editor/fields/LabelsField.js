import {useState} from 'react';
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
import {RecordCard, removeAt, replaceAt} from './RecordListField';

function LabelRows({labels, errors, selectedIndex, onSelect}) {
  const {t} = useTranslation();
  return (
    <CardList>
      {labels.map(({text, description}, index) => (
        <ListRow
          key={index}
          leading={<LabelNumber number={index + 1} isSelected={index === selectedIndex} />}
          title={text || t('editor.labels.unnamed')}
          subtitle={description}
          onPress={() => onSelect(index)}
        >
          {errors?.[index] && <FieldError message={Object.values(errors[index])[0].message} />}
        </ListRow>
      ))}
    </CardList>
  );
}

/** A tap on the form's picture adds a label there, or moves the selected one. */
export function LabelsField({control, name, definition: {columns}, value: labels, onChange, ...frame}) {
  const {t} = useTranslation();
  const picture = useWatch({control, name: 'picture'});
  const [{index: selectedIndex, isMoving}, setSelection] = useState({index: null, isMoving: false});
  const selectedLabel = labels[selectedIndex];
  const selectLabel = (index) => setSelection({index, isMoving: false});

  function placeLabel(point) {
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
        onPressPoint={placeLabel}
      />
      {selectedLabel && (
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
            onPress={() => setSelection({index: selectedIndex, isMoving: !isMoving})}
          />
        </RecordCard>
      )}
      {labels.length > 0 && (
        <LabelRows labels={labels} errors={frame.error} selectedIndex={selectedIndex} onSelect={selectLabel} />
      )}
    </FieldFrame>
  );
}
