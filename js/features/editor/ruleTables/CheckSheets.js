import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {CardList} from '../../../components/Card';
import {FieldError} from '../../../components/FieldError';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {spacing} from '../../../theme';
import {DiffLegend, DiffPart} from '../diff/TextDiff';
import {describeFieldPath, describeJsonValue} from './ruleTableText';

// The path is shown too, because the editor has to find the field in the file.
function FieldRow({field, children}) {
  return (
    <ListRow title={describeFieldPath(field)} subtitle={field}>
      <View style={styles.detail}>{children}</View>
    </ListRow>
  );
}

function ValueChange({before, after}) {
  const {t} = useTranslation();
  const [from, to] = [before, after].map(describeJsonValue);
  return (
    <View accessible role="group" aria-label={t('editor.ruleTables.valueChange', {from, to})} style={styles.change}>
      <DiffPart variant="article" type="removed" text={from} />
      <Icon name="arrow-right" size={18} color="muted" />
      <DiffPart variant="article" type="added" text={to} />
    </View>
  );
}

/** Shows the ApiError of an invalid table. */
export function TableErrorSheet({error: {details, userMessage}, onClose}) {
  const {t} = useTranslation();
  return (
    <Sheet
      isVisible
      title={t('editor.ruleTables.invalid')}
      onClose={onClose}
      footer={<Button variant="tonal" label={t('editor.ruleTables.backToTable')} onPress={onClose} />}
    >
      <Notice
        tone="error"
        message={details.length > 0 ? t('editor.ruleTables.fixFields', {count: details.length}) : userMessage}
      />
      {details.length > 0 && (
        <CardList>
          {details.map(({field, message}, index) => (
            <FieldRow key={index} field={field}>
              <FieldError message={message} />
            </FieldRow>
          ))}
        </CardList>
      )}
    </Sheet>
  );
}

/** Shows what the valid table of a RuleTableCheck changes, and offers to publish it. */
export function TableChangesSheet({check: {baseVersion, changes}, draftVersion, isPublishing, onPublish, onClose}) {
  const {t} = useTranslation();
  return (
    <Sheet
      isVisible
      title={t('editor.ruleTables.changeCount', {count: changes.length, version: baseVersion})}
      onClose={onClose}
      footer={
        <Button
          icon="publish"
          label={t('editor.ruleTables.publish', {version: baseVersion + 1})}
          isLoading={isPublishing}
          onPress={onPublish}
        />
      }
    >
      {draftVersion < baseVersion && (
        <Notice tone="error" message={t('editor.ruleTables.outdated', {version: baseVersion})} />
      )}
      <Notice tone="warning" message={t('editor.ruleTables.warning')} />
      <CardList>
        {changes.map(({field, before, after}) => (
          <FieldRow key={field} field={field}>
            <ValueChange before={before} after={after} />
          </FieldRow>
        ))}
      </CardList>
      <DiffLegend />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  detail: {marginTop: spacing.xs},
  change: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm},
});
