import {getOwnerId, runWithAccountLock} from '../account/accountStore';
import {createEnqueueStatements} from './outboxRepository';
import {notifyOutboxChanged} from './outboxStore';

/** Runs statements and, if this phone has an account, enqueues change in the same transaction. */
export function commitWithChange(database, statements, change) {
  return runWithAccountLock(async () => {
    const ownerId = getOwnerId();
    await database.executeBatch([...statements, ...createEnqueueStatements(ownerId, ownerId ? [change] : [])]);
    notifyOutboxChanged();
  });
}
