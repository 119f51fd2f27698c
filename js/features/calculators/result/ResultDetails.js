import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {ValueRows} from './ValueRows';

export function ResultDetails({presentation: {warnings, rows, advice}}) {
  return (
    <>
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      {rows.length > 0 && <ValueRows rows={rows} />}
      {advice.map((paragraph) => (
        <Text key={paragraph} variant="secondary">
          {paragraph}
        </Text>
      ))}
    </>
  );
}
