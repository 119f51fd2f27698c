import {createSessionApi} from '../../account/session';

export const THREAD_ID = 'thread-1';

const AUTHOR = {id: 'member-1', displayName: 'Test Member', profession: 'resident', isEditor: false};

export const buildThread = (fields) => ({
  id: THREAD_ID,
  forumId: 'cornea',
  title: 'A corneal ulcer',
  excerpt: 'Opening text',
  state: 'visible',
  author: AUTHOR,
  replyCount: 0,
  locked: false,
  isFollowed: false,
  unreadCount: 0,
  lastPostAt: '2027-01-09T10:00:00Z',
  ...fields,
});

export const buildOpeningPost = (fields) => ({
  id: THREAD_ID,
  threadId: THREAD_ID,
  forumId: 'cornea',
  position: 1,
  revision: 1,
  state: 'visible',
  author: AUTHOR,
  body: 'Opening text',
  image: null,
  createdAt: '2027-01-09T10:00:00Z',
  editedAt: null,
  ...fields,
});

export const buildReply = (fields) =>
  buildOpeningPost({id: 'reply-1', position: 2, revision: 2, body: 'Reply text', ...fields});

export const buildHiddenPost = (post) => ({
  ...post,
  revision: post.revision + 10,
  state: 'hidden',
  body: '',
  image: null,
});

export const buildPageResponse = (items, cursor = '1', hasMore = false) => ({body: {items, cursor, hasMore}});

export const createForumContext = ({services, queryClient}) => ({
  services,
  queryClient,
  api: createSessionApi(services),
});

/** Replaces the global WebSocket, and returns the list of the sockets that are opened from now on. */
export function installFakeWebSocket() {
  const sockets = [];
  global.WebSocket = class {
    sentMessages = [];
    isClosed = false;

    constructor(url) {
      this.url = url;
      sockets.push(this);
    }

    send(data) {
      this.sentMessages.push(JSON.parse(data));
    }

    close() {
      this.isClosed = true;
    }

    receiveEvent(event) {
      return this.onmessage({data: JSON.stringify(event)});
    }
  };
  return sockets;
}
