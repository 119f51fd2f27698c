import {changeBookmark} from '../../api/bookmarks';

export const bookmarkSenders = {bookmark: ({id, payload}, {api}) => changeBookmark(api, {id, ...payload})};
