import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {Button} from '../../../components/Button';
import {CardList} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useSystemActions} from '../../../components/useSystemActions';
import {useAccount} from '../../account/accountStore';
import {RequestError} from '../../account/RequestError';
import {useBlockMember, useDeletePost, useReportPost} from '../useForumMutations';

const REPORT_REASONS = ['patientData', 'abuse', 'spam', 'other'];

function MenuStep({thread, post, onStepChange, onClose}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {copyText} = useSystemActions();
  const {user, isSignedIn} = useAccount();
  const {author} = post;
  const isOwn = author.id === user?.id;

  function openStep(step) {
    onStepChange(step);
    if (!isSignedIn) {
      navigation.navigate('SignIn', {reason: isOwn ? undefined : t('community.report.signInReason')});
    }
  }

  function copyBody() {
    onClose();
    copyText(post.body);
  }

  function editPost() {
    const values = {...(post.id === thread.id && {title: thread.title}), body: post.body, image: post.image};
    onClose();
    navigation.navigate('EditPost', {postId: post.id, values});
  }

  const renderRow = (icon, tone, title, onPress) => (
    <ListRow icon={icon} tone={tone} title={title} hasChevron={false} onPress={onPress} />
  );
  const blockLabel = t('community.blocks.action', {name: author.displayName});
  return (
    <CardList>
      {renderRow('content-copy', 'neutral', t('community.post.copy'), copyBody)}
      {isOwn && !thread.locked && renderRow('pencil-outline', 'primary', t('community.post.edit'), editPost)}
      {isOwn && renderRow('trash-can-outline', 'error', t('community.deletion.action'), () => openStep('deletion'))}
      {!isOwn && renderRow('flag-outline', 'warning', t('community.report.action'), () => openStep('report'))}
      {!isOwn && author.id && renderRow('account-cancel-outline', 'error', blockLabel, () => openStep('block'))}
    </CardList>
  );
}

function ReportStep({post, onClose}) {
  const {t} = useTranslation();
  const report = useReportPost(post.id);
  const [selectedReason, setSelectedReason] = useState(null);
  return (
    <>
      <CardList role="radiogroup" aria-label={t('community.report.title')}>
        {REPORT_REASONS.map((reason) => {
          const isSelected = reason === selectedReason;
          return (
            <ListRow
              key={reason}
              role="radio"
              aria-checked={isSelected}
              leading={
                <Icon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  color={isSelected ? 'primary' : 'control'}
                />
              }
              title={t(`community.report.reasons.${reason}`)}
              subtitle={reason === 'patientData' && t('community.report.patientDataHint')}
              hasChevron={false}
              onPress={() => setSelectedReason(reason)}
            />
          );
        })}
      </CardList>
      <RequestError error={report.error} />
      <Button
        label={t('community.report.send')}
        disabled={selectedReason === null}
        isLoading={report.isPending}
        onPress={() => report.mutate(selectedReason, {onSuccess: onClose})}
      />
    </>
  );
}

function Confirmation({message, confirmLabel, mutation, variables, onClose}) {
  const {t} = useTranslation();
  return (
    <>
      <Text color="muted">{message}</Text>
      <RequestError error={mutation.error} />
      <Button
        variant="destructive"
        label={confirmLabel}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate(variables, {onSuccess: onClose})}
      />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}

function DeletionStep({thread, post, onClose}) {
  const {t} = useTranslation();
  return (
    <Confirmation
      message={t(post.id === thread.id ? 'community.deletion.threadMessage' : 'community.deletion.message')}
      confirmLabel={t('common.delete')}
      mutation={useDeletePost()}
      variables={post}
      onClose={onClose}
    />
  );
}

function BlockStep({post, onClose}) {
  const {t} = useTranslation();
  return (
    <Confirmation
      message={t('community.blocks.confirmMessage')}
      confirmLabel={t('community.blocks.confirm')}
      mutation={useBlockMember()}
      variables={post.author}
      onClose={onClose}
    />
  );
}

const STEPS = {
  menu: {Step: MenuStep, titleKey: 'community.post.options'},
  report: {Step: ReportStep, titleKey: 'community.report.title'},
  deletion: {Step: DeletionStep, titleKey: 'community.deletion.title'},
  block: {Step: BlockStep, titleKey: 'community.blocks.confirmTitle'},
};

/** It hides while SignIn covers the thread, and resumes at the chosen step if the user has signed in. */
export function PostActionSheet({thread, post, initialStep, onClose}) {
  const {t} = useTranslation();
  const {isSignedIn} = useAccount();
  const [step, setStep] = useState(initialStep);
  const {Step, titleKey} = STEPS[isSignedIn ? step : 'menu'];
  return (
    <Sheet isVisible={useIsFocused()} title={t(titleKey, {name: post.author.displayName})} onClose={onClose}>
      <Step thread={thread} post={post} onStepChange={setStep} onClose={onClose} />
    </Sheet>
  );
}
