import {DirectoryEntryScreen} from '../directory/DirectoryEntryScreen';
import {DirectoryScreen} from '../directory/DirectoryScreen';
import {FeedsScreen} from '../feeds/FeedsScreen';
import {BlockedMembersScreen} from './BlockedMembersScreen';
import {EditPostScreen} from './compose/EditPostScreen';
import {EditUnsentPostScreen} from './compose/EditUnsentPostScreen';
import {NewThreadScreen} from './compose/NewThreadScreen';
import {FollowingScreen} from './FollowingScreen';
import {ForumScreen} from './ForumScreen';
import {PostImageScreen} from './thread/PostImageScreen';
import {ThreadScreen} from './thread/ThreadScreen';

export const communityRoutes = [
  {name: 'Forum', component: ForumScreen, path: 'forum/:forumId', tab: 'Community'},
  {name: 'Following', component: FollowingScreen, path: 'following', tab: 'Community'},
  {name: 'Thread', component: ThreadScreen, path: 'thread/:threadId'},
  {name: 'PostImage', component: PostImageScreen},
  {name: 'NewThread', component: NewThreadScreen},
  {name: 'EditPost', component: EditPostScreen},
  {name: 'EditUnsentPost', component: EditUnsentPostScreen},
  {name: 'BlockedMembers', component: BlockedMembersScreen, path: 'blocked-members', tab: 'Me'},
  {name: 'Directory', component: DirectoryScreen, path: 'directory', tab: 'Community'},
  {name: 'DirectoryEntry', component: DirectoryEntryScreen, path: 'directory-entry'},
  {name: 'Feeds', component: FeedsScreen, path: 'feeds', tab: 'Community'},
];
