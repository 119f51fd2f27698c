import {IconButton} from '../../../components/IconButton';
import {useAccount} from '../../account/accountStore';
import {useThreadLock} from './useThreadLock';

/** A header action that locks or unlocks thread. Only editors see it. */
export function ThreadLockButton({thread, onChange}) {
  const {isEditor} = useAccount();
  const buttonProps = useThreadLock(thread.id, thread.locked, onChange);
  return isEditor && <IconButton {...buttonProps} />;
}
