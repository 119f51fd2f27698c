import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {publishRuleTable} from '../../../api/editing';
import {Button} from '../../../components/Button';
import {CardList} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {showSnackbar} from '../../../state/snackbarStore';
import {spacing} from '../../../theme';
import {RequestError} from '../../account/RequestError';
import {usePublication} from '../useEditorRequests';
import {FieldRow} from './FieldRow';
import {describeJsonValue} from './ruleTableText';

// The old value is not struck through, which would hide a minus sign.
function ValueChange({before, after}) {
  const {t} = useTranslation();
  const [from, to] = [before, after].map(describeJsonValue);
  return (
    <View accessible role="group" aria-label={t('editor.ruleTables.valueChange', {from, to})} style={styles.change}>
      <Text variant="article" color="muted">
        {from}
      </Text>
      <Icon name="arrow-right" size={18} color="muted" />
      <Text variant="article" weight="bold" color="primary">
        {to}
      </Text>
    </View>
  );
}

/** Shows the `changes` of a valid table, and offers to publish it with the RuleTableRequest `request`. */
export function TableChangesSheet({calculatorId, changes, request, draftVersion, onPublished, onClose}) {
  const {t} = useTranslation();
  const {baseVersion, sourceNote} = request;
  const publication = usePublication((api) => publishRuleTable(api, calculatorId, request), {
    onSuccess({version}) {
      onPublished();
      showSnackbar(t('editor.publish.done', {version}));
    },
    onError(error) {
      if (!error.isRetryable) {
        onClose();
        showSnackbar(error.userMessage);
      }
    },
  });
  const footer = (
    <>
      <RequestError error={publication.error} />
      <Button
        icon="publish"
        label={t('editor.ruleTables.publish', {version: baseVersion + 1})}
        isLoading={publication.isPending}
        onPress={() => publication.mutate()}
      />
    </>
  );
  return (
    <Sheet
      isVisible
      title={t('editor.ruleTables.changeCount', {count: changes.length + (sourceNote ? 1 : 0), version: baseVersion})}
      onClose={() => !publication.isPending && onClose()}
      footer={footer}
    >
      {draftVersion < baseVersion && (
        <Notice tone="error" message={t('editor.ruleTables.outdated', {version: baseVersion})} />
      )}
      {changes.length > 0 && <Notice tone="warning" message={t('editor.ruleTables.warning')} />}
      <CardList>
        {changes.map(({field, before, after}) => (
          <FieldRow key={field} field={field}>
            <ValueChange before={before} after={after} />
          </FieldRow>
        ))}
        {Boolean(sourceNote) && (
          <ListRow title={t('editor.ruleTables.newSource')} subtitle={sourceNote} subtitleLineCount={0} />
        )}
      </CardList>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  change: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm},
});
