import {sendFeedback} from '../../api/feedback';

export const feedbackSenders = {feedback: ({id, payload}, {api}) => sendFeedback(api, {id, ...payload})};
