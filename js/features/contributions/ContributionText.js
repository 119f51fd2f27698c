import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {FieldFrame} from '../editor/fields/FieldFrame';
import {CONTRIBUTION_FIELD_NAMES} from './contribution';

/** Everything that the author of a contribution or of its draft typed, as text that can be copied. */
export function ContributionText({values}) {
  const {t} = useTranslation();
  return (
    <Card>
      {CONTRIBUTION_FIELD_NAMES.filter((name) => values[name]).map((name) => (
        <FieldFrame key={name} label={t(`editor.fields.${name}`)}>
          <Text selectable>{values[name]}</Text>
        </FieldFrame>
      ))}
    </Card>
  );
}
