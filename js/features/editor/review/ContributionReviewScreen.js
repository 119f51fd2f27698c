import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge';
import {Notice} from '../../../components/Notice';
import {BottomBar, ScrollContent} from '../../../components/Screen';
import {ArticleSkeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {KIND_APPEARANCES} from '../../../theme';
import {ContributionText} from '../../contributions/ContributionText';
import {BadgeRow} from '../BadgeRow';
import {ItemChanges} from '../diff/ItemChanges';
import {EditorQueryView} from '../EditorQueryView';
import {createEditorScreen} from '../EditorScreen';
import {createSuggestedValues} from '../items/formValues';
import {ItemPreview} from '../items/ItemPreview';
import {createItemValues} from '../items/itemValues';
import {MemberCard} from '../MemberCard';
import {ViewSwitch} from '../ViewSwitch';
import {DecisionBar} from './DecisionBar';
import {useContributionReview} from './useContributionReview';

const VIEWS = ['changes', 'preview'];

function SuggestedChanges({review: {contribution, base, current}, values}) {
  const {t} = useTranslation();
  const {kind, author, comment, baseVersion, createdAt} = contribution;
  return (
    <ScrollContent tabIndex={0}>
      <BadgeRow>
        <Badge tone={KIND_APPEARANCES[kind].tone} label={t(`taxonomy.kinds.${kind}.singular`)} />
        <Badge label={current ? t('editor.review.basedOn', {version: baseVersion}) : t('editor.items.create')} />
      </BadgeRow>
      <Text role="heading" variant="title">
        {(current ?? contribution).title}
      </Text>
      <MemberCard member={author} createdAt={createdAt}>
        {Boolean(comment) && <Text selectable>{comment}</Text>}
      </MemberCard>
      {current ? (
        <ItemChanges before={base ? values.base : createItemValues(current)} after={values} />
      ) : (
        <ContributionText values={values} />
      )}
    </ScrollContent>
  );
}

function ContributionReview({contributionId}) {
  const {t} = useTranslation();
  const [view, setView] = useState('changes');

  function renderReview(review) {
    const {state, itemId} = review.contribution;
    const values = createSuggestedValues(review);
    return (
      <>
        <ViewSwitch views={VIEWS} value={view} onChange={setView} />
        {view === 'changes' ? (
          <SuggestedChanges review={review} values={values} />
        ) : (
          <ItemPreview itemId={itemId} values={values} />
        )}
        {state === 'submitted' ? (
          <DecisionBar review={review} values={values} />
        ) : (
          <BottomBar>
            <Notice message={t(`editor.review.decided.${state}`)} />
          </BottomBar>
        )}
      </>
    );
  }

  return (
    <EditorQueryView query={useContributionReview(contributionId)} skeleton={<ArticleSkeleton />}>
      {renderReview}
    </EditorQueryView>
  );
}

export const ContributionReviewScreen = createEditorScreen('editor.review.itemTitle', ContributionReview);
