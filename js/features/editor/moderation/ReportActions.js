import {useTranslation} from 'react-i18next';
import {ruleOnReports, setMemberSuspended} from '../../../api/moderation';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {ConfirmedAction} from '../ConfirmedAction';
import {ReinstateButton} from './ReinstateButton';
import {useThreadLock} from './useThreadLock';

const VARIANTS_BY_DECISION = {dismiss: 'tonal', uphold: 'destructive'};

function SuspendButton({member}) {
  const {t} = useTranslation();
  return (
    <ConfirmedAction
      textKey="editor.reports.suspend"
      textValues={{name: member.displayName}}
      request={(api) => setMemberSuspended(api, member.id, true)}
    >
      {(openDialog) => (
        <Button variant="destructiveText" isCompact label={t('editor.reports.suspend.confirm')} onPress={openDialog} />
      )}
    </ConfirmedAction>
  );
}

export function ReportActions({reportedPost: {post, isThreadLocked, isAuthorSuspended}}) {
  const {t} = useTranslation();
  const lockProps = useThreadLock(post.threadId, isThreadLocked);
  const {author} = post;
  const SuspensionButton = isAuthorSuspended ? ReinstateButton : SuspendButton;
  return (
    <>
      <ButtonRow>
        {Object.entries(VARIANTS_BY_DECISION).map(([decision, variant]) => (
          <ConfirmedAction
            key={decision}
            isDestructive={decision === 'uphold'}
            textKey={`editor.reports.${decision}`}
            request={(api) => ruleOnReports(api, post.id, decision)}
          >
            {(openDialog) => (
              <Button
                variant={variant}
                isCompact
                label={t(`editor.reports.${decision}.confirm`)}
                onPress={openDialog}
              />
            )}
          </ConfirmedAction>
        ))}
      </ButtonRow>
      <ButtonRow>
        <Button variant="text" isCompact {...lockProps} icon={undefined} />
        {author.id !== null && !author.isEditor && <SuspensionButton member={author} />}
      </ButtonRow>
    </>
  );
}
