import {Fragment, useState} from 'react';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {EditorQueryView} from '../EditorQueryView';
import {createEditorScreen} from '../EditorScreen';
import {useContributionReview} from '../review/useContributionReview';
import {createFormValues, createSuggestedValues, ITEM_DRAFT_PREFIX} from './formValues';
import {ItemForm} from './ItemForm';
import {useEditableItem} from './useEditableItem';

const SKELETON_FIELD_HEIGHTS = [48, 92, 240];

// A draft holds the route's params, so that the list of drafts can open it again.
function createDraftProps(params, values) {
  return {draftId: ITEM_DRAFT_PREFIX + Object.values(params)[0], defaultValues: {...values, params}};
}

function FormSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={44} />
      <SkeletonBlock height={60} />
      {SKELETON_FIELD_HEIGHTS.map((height) => (
        <Fragment key={height}>
          <SkeletonBlock width={72} />
          <SkeletonBlock height={height} />
        </Fragment>
      ))}
    </Skeleton>
  );
}

function PublishedItemEditor({itemId}) {
  const [reloadedVersion, setReloadedVersion] = useState(0);
  return (
    <EditorQueryView query={useEditableItem(itemId)} skeleton={<FormSkeleton />}>
      {({item, isWithdrawn}) => (
        <ItemForm
          key={reloadedVersion}
          {...createDraftProps({itemId}, createFormValues(item))}
          item={item}
          isWithdrawn={isWithdrawn}
          onOutdated={setReloadedVersion}
        />
      )}
    </EditorQueryView>
  );
}

function ContributionEditor({contributionId}) {
  return (
    <EditorQueryView query={useContributionReview(contributionId)} skeleton={<FormSkeleton />}>
      {(review) => (
        <ItemForm
          {...createDraftProps({contributionId}, createSuggestedValues(review))}
          item={review.current}
          isWithdrawn={review.isWithdrawn}
          contribution={review.contribution}
        />
      )}
    </EditorQueryView>
  );
}

/** Takes one of the three params. newItemKey is any string that tells the drafts of new items apart. */
function ItemEditor({itemId, contributionId, newItemKey}) {
  if (itemId) {
    return <PublishedItemEditor itemId={itemId} />;
  }
  if (contributionId) {
    return <ContributionEditor contributionId={contributionId} />;
  }
  return <ItemForm {...createDraftProps({newItemKey}, createFormValues({kind: 'wiki'}))} item={null} />;
}

export const ItemEditorScreen = createEditorScreen('editor.items.editorTitle', ItemEditor);
