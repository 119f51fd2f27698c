import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {withdrawItem} from '../../../api/editing';
import {Badge} from '../../../components/Badge';
import {CardList} from '../../../components/Card';
import {HeroCard} from '../../../components/HeroCard';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {ScrollContent} from '../../../components/Screen';
import {GroupLabel} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';
import {formatDate} from '../../../format/dates';
import {requestSync} from '../../sync/syncStore';
import {BadgeRow} from '../BadgeRow';
import {ConfirmedAction} from '../ConfirmedAction';
import {EditorQueryView} from '../EditorQueryView';
import {createEditorScreen} from '../EditorScreen';
import {ClinicalReviewDialog} from './ClinicalReviewDialog';
import {ItemStatusBadge} from './ItemStatusBadge';
import {useEditableItem} from './useEditableItem';
import {VersionHistory} from './VersionHistory';

function StatusActions({item}) {
  const {t} = useTranslation();
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const {reviewedBy, reviewedAt} = item.details;
  return (
    <>
      <CardList>
        <ListRow
          icon="check-decagram-outline"
          tone="success"
          title={t(reviewedBy ? 'editor.clinicalReview.again' : 'editor.clinicalReview.action')}
          subtitle={reviewedBy ? `${reviewedBy} · ${formatDate(reviewedAt)}` : t('editor.clinicalReview.hint')}
          onPress={() => setIsReviewOpen(true)}
        />
        <ConfirmedAction
          textKey="editor.withdraw"
          textValues={{title: item.title}}
          request={(api) => withdrawItem(api, item.id, item.version)}
          onSuccess={requestSync}
        >
          {(openDialog) => (
            <ListRow
              icon="eye-off-outline"
              tone="error"
              title={t('editor.withdraw.confirm')}
              subtitle={t('editor.withdraw.hint')}
              onPress={openDialog}
            />
          )}
        </ConfirmedAction>
      </CardList>
      {isReviewOpen && <ClinicalReviewDialog item={item} onClose={() => setIsReviewOpen(false)} />}
    </>
  );
}

function ItemStatus({itemId}) {
  const {t} = useTranslation();
  return (
    <EditorQueryView query={useEditableItem(itemId)}>
      {({item, isWithdrawn}) => (
        <ScrollContent>
          <HeroCard>
            <Text variant="secondary" color="onBrandMuted">
              {t(`taxonomy.kinds.${item.kind}.singular`)}
            </Text>
            <Text variant="title" color="onBrand">
              {item.title}
            </Text>
            <BadgeRow>
              <Badge tone="primary" label={t('editor.version', {version: item.version})} />
              <ItemStatusBadge item={item} isWithdrawn={isWithdrawn} />
            </BadgeRow>
          </HeroCard>
          {isWithdrawn ? (
            <Notice tone="warning" message={t('editor.status.withdrawnNotice')} />
          ) : (
            <StatusActions item={item} />
          )}
          <GroupLabel title={t('editor.versions.title')} />
          <VersionHistory item={item} />
        </ScrollContent>
      )}
    </EditorQueryView>
  );
}

export const ItemStatusScreen = createEditorScreen('editor.status.title', ItemStatus);
