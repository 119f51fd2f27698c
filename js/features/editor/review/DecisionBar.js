import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {acceptContribution, rejectContribution} from '../../../api/contributions';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Notice} from '../../../components/Notice';
import {BottomBar} from '../../../components/Screen';
import {useDrafts} from '../../../state/useDraftForm';
import {requestSync} from '../../sync/syncStore';
import {ConfirmedAction} from '../ConfirmedAction';
import {ITEM_DRAFT_PREFIX} from '../items/formValues';
import {itemSchema} from '../items/itemSchema';
import {createItemId} from '../items/itemValues';
import {getAcceptanceNoteId, getPublishMessageKey} from '../items/publication';
import {NoteDialog} from '../NoteDialog';

/** Returns why the suggestion cannot be published as it is, as a key of editor.review.blockers, or null. */
function findBlocker({current, isWithdrawn, isOutdated}, values, hasDraft) {
  if (hasDraft) {
    return 'edited';
  }
  if (isOutdated) {
    return isWithdrawn ? 'withdrawn' : 'outdated';
  }
  return current === null && !itemSchema.safeParse(values).success ? 'incomplete' : null;
}

/** Accepts or rejects a ContributionReview, whose suggested ItemValues are `values`. */
export function DecisionBar({review, values}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {contribution, current} = review;
  const [drafts] = useDrafts();
  const blocker = findBlocker(review, values, ITEM_DRAFT_PREFIX + contribution.id in drafts);
  const openEditor = () => navigation.replace('ItemEditor', {contributionId: contribution.id});

  function finishAcceptance() {
    requestSync();
    navigation.goBack();
  }

  return (
    <BottomBar>
      {blocker && <Notice tone="warning" message={t(`editor.review.blockers.${blocker}`)} />}
      <ButtonRow>
        <ConfirmedAction
          Dialog={NoteDialog}
          noteId={`reject:${contribution.id}`}
          isNoteRequired
          textKey="editor.review.reject"
          request={(api, note) => rejectContribution(api, contribution.id, note)}
          onSuccess={navigation.goBack}
        >
          {(openDialog) => (
            <Button
              variant="destructiveText"
              isCompact
              label={t('editor.review.reject.confirm')}
              onPress={openDialog}
            />
          )}
        </ConfirmedAction>
        <Button variant={blocker ? 'filled' : 'tonal'} isCompact label={t('editor.edit')} onPress={openEditor} />
        {!blocker && (
          <ConfirmedAction
            Dialog={NoteDialog}
            noteId={getAcceptanceNoteId(contribution.id)}
            isDestructive={false}
            textKey="editor.publish"
            textValues={{version: values.version + 1}}
            message={t(getPublishMessageKey(current))}
            request={(api, note) =>
              acceptContribution(api, contribution.id, {note, itemId: current?.id ?? createItemId(values)})
            }
            onSuccess={finishAcceptance}
          >
            {(openDialog) => <Button isCompact icon="check" label={t('editor.review.accept')} onPress={openDialog} />}
          </ConfirmedAction>
        )}
      </ButtonRow>
    </BottomBar>
  );
}
