import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Notice} from '../../../components/Notice';
import {GroupLabel} from '../../../components/SectionTitle';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {createThemedStyles, spacing} from '../../../theme';
import {FieldValue} from './FieldValue';
import {ItemChanges} from './ItemChanges';
import {mergeValues} from './mergeValues';

const SIDES = ['published', 'draft'];

function ConflictChoice({conflict, value, onChange}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const label = t(`editor.fields.${conflict.name}`);
  return (
    <>
      <GroupLabel title={label} />
      <View role="radiogroup" aria-label={label} style={styles.sides}>
        {SIDES.map((side) => (
          <Card
            key={side}
            role="radio"
            aria-checked={side === value}
            onPress={() => onChange(side)}
            style={[styles.side, side === value && styles.selected]}
          >
            <View style={styles.sideTitle}>
              <Icon name={side === value ? 'radiobox-marked' : 'radiobox-blank'} size={20} color="primary" />
              <Text weight="semibold" color="primary">
                {t(`editor.merge.sides.${side}`)}
              </Text>
            </View>
            <FieldValue name={conflict.name} value={conflict[side]} />
          </Card>
        ))}
      </View>
    </>
  );
}

/** Merges the ItemValues in `versions`, {base, draft, published}, and asks which side of each conflict to keep. */
export function MergeSheet({versions, onMerge, onClose}) {
  const {t} = useTranslation();
  const [{conflicts, resolveConflicts}] = useState(() => mergeValues(versions));
  const [sides, setSides] = useState({});
  const isResolved = conflicts.every((_, index) => sides[index]);
  const {base, published} = versions;
  return (
    <Sheet
      isVisible
      title={t('editor.merge.title', {version: published.version})}
      onClose={onClose}
      footer={
        <Button
          icon="source-merge"
          label={t('editor.merge.confirm')}
          disabled={!isResolved}
          onPress={() => onMerge(resolveConflicts(sides))}
        />
      }
    >
      <Notice
        tone={conflicts.length > 0 ? 'warning' : 'success'}
        message={t('editor.merge.conflicts', {count: conflicts.length})}
      />
      {conflicts.map((conflict, index) => (
        <ConflictChoice
          key={index}
          conflict={conflict}
          value={sides[index]}
          onChange={(side) => setSides({...sides, [index]: side})}
        />
      ))}
      {base.bodyMd !== null && (
        <>
          <GroupLabel title={t('editor.merge.publishedChanges')} />
          <ItemChanges before={base} after={published} />
        </>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sides: {gap: spacing.sm},
  side: {gap: 6, padding: spacing.md},
  selected: {borderColor: colors.primary, backgroundColor: colors.primaryContainer},
  sideTitle: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
}));
