import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMutation} from '@tanstack/react-query';
import {Button} from '../../../components/Button';
import {useServices} from '../../../services/ServicesContext';
import {useAccount} from '../../account/accountStore';
import {saveUser} from '../../account/session';
import {commitWithChange} from '../../outbox/commitWithChange';
import {useEnqueue} from '../../outbox/useOutbox';
import {RulesSheet} from '../RulesSheet';

/**
 * Returns queuePost({kind, payload}), which calls onQueued with the outbox entry, and `rulesSheet`, an element that asks
 * for the rules to be accepted before a first post. The acceptance is queued ahead of the post, so it works offline.
 */
export function useQueuePost(onQueued) {
  const {t} = useTranslation();
  const services = useServices();
  const {user} = useAccount();
  const enqueue = useEnqueue();
  const [pendingChange, setPendingChange] = useState(null);
  const enqueuePost = (change) => enqueue.mutate(change, {onSuccess: onQueued});
  const acceptance = useMutation({
    async mutationFn() {
      await commitWithChange(services.database, [], {kind: 'rulesAcceptance', payload: {}});
      await saveUser(services, {...user, hasAcceptedRules: true});
    },
    onMutate: () => setPendingChange(null),
    onSuccess: (result, change) => enqueuePost(change),
  });
  const isPending = enqueue.isPending || acceptance.isPending;

  return {
    queuePost: user.hasAcceptedRules ? enqueuePost : setPendingChange,
    isPending,
    rulesSheet: (
      <RulesSheet
        isVisible={pendingChange !== null}
        onClose={() => setPendingChange(null)}
        footer={
          <Button
            label={t('community.rules.accept')}
            disabled={pendingChange === null}
            onPress={() => acceptance.mutate(pendingChange)}
          />
        }
      />
    ),
  };
}
