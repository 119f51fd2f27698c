import {referenceMigration} from './001-reference';
import {userDataMigration} from './002-userData';
import {accountMigration} from './003-account';
import {mediaMigration} from './004-media';
import {communityMigration} from './005-community';

/** Each migration is a list of statements. Append new ones; never change one that has been released. */
export const migrations = [referenceMigration, userDataMigration, accountMigration, mediaMigration, communityMigration];
