import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import {KIND_APPEARANCES} from '../../../theme';
import {FieldFrame} from './FieldFrame';

function KindRow({kind, ...props}) {
  const {t} = useTranslation();
  return (
    <ListRow
      {...KIND_APPEARANCES[kind]}
      title={t(`taxonomy.kinds.${kind}.singular`)}
      subtitle={t(`editor.kindHints.${kind}`)}
      hasChevron={false}
      {...props}
    />
  );
}

/** The `kind` field of a new item, which is one of `kinds`. */
export function KindField({control, kinds}) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'kind'});
  const [isOpen, setIsOpen] = useState(false);

  function selectKind(kind) {
    field.onChange(kind);
    setIsOpen(false);
  }

  return (
    <FieldFrame label={t('editor.fields.kind')}>
      <CardList>
        <KindRow
          kind={field.value}
          trailing={<Icon name="chevron-down" color="muted" />}
          onPress={() => setIsOpen(true)}
        />
      </CardList>
      <Sheet title={t('editor.fields.kind')} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <CardList role="radiogroup" aria-label={t('editor.fields.kind')}>
          {kinds.map((kind) => (
            <KindRow
              key={kind}
              kind={kind}
              role="radio"
              aria-checked={kind === field.value}
              trailing={kind === field.value && <Icon name="check" color="primary" />}
              onPress={() => selectKind(kind)}
            />
          ))}
        </CardList>
      </Sheet>
    </FieldFrame>
  );
}
