import once from 'lodash/once';
import {createTestDatabase} from '../../../../dev/testing/createTestDatabase';
import {loadCodes} from '../../../../scripts/content/loadCodes';

export const loadShippedCodes = once(() => loadCodes('content'));

/** Resolves to one read-only database with the code set that ships in the app. */
export const openCodeDatabase = once(() => createTestDatabase(loadShippedCodes()));
