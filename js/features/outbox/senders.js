import {bookmarkSenders} from '../bookmarks/outboxSenders';
import {communitySenders} from '../community/outboxSenders';
import {editorSenders} from '../editor/outboxSenders';
import {historySenders} from '../history/outboxSenders';
import {feedbackSenders} from '../me/outboxSenders';

export const SENDER_GROUPS = [bookmarkSenders, communitySenders, editorSenders, feedbackSenders, historySenders];
