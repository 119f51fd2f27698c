import {Icon} from './Icon';
import {ListRow} from './ListRow';

/** A ListRow that toggles a boolean. */
export function CheckboxRow({value, onChange, ...props}) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      hasChevron={false}
      leading={
        <Icon name={value ? 'checkbox-marked' : 'checkbox-blank-outline'} color={value ? 'primary' : 'control'} />
      }
      {...props}
    />
  );
}
