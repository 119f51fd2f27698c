import {createRun, deleteRun} from '../../api/runs';

export const historySenders = {
  run: ({payload}, {api}) => createRun(api, payload),
  runDeletion: ({payload}, {api}) => deleteRun(api, payload.id),
};
