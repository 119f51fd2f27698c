/**
 * The links of the Me tab. `titleKey` and `hintKey` are translation keys. A row with `requires`, which is 'isSignedIn'
 * or 'isEditor', is hidden from other users, as is a section without rows.
 */
export const ME_SECTIONS = [
  {
    titleKey: 'me.saved',
    rows: [
      {route: 'History', icon: 'history', tone: 'primary', titleKey: 'history.title', hintKey: 'me.historyHint'},
      {
        route: 'Bookmarks',
        icon: 'bookmark-outline',
        tone: 'warning',
        titleKey: 'bookmarks.title',
        hintKey: 'me.bookmarksHint',
      },
      {
        route: 'Photos',
        icon: 'camera-outline',
        tone: 'info',
        titleKey: 'camera.photos.title',
        hintKey: 'camera.photos.hint',
      },
      {
        route: 'Downloads',
        icon: 'tray-arrow-down',
        tone: 'violet',
        titleKey: 'media.downloads.title',
        hintKey: 'media.downloads.hint',
      },
      {
        route: 'ShareLinks',
        icon: 'qrcode',
        tone: 'success',
        titleKey: 'patient.links.title',
        hintKey: 'patient.links.hint',
        requires: 'isSignedIn',
      },
    ],
  },
  {
    titleKey: 'common.tabs.Community',
    rows: [
      {
        route: 'EditorConsole',
        icon: 'shield-edit-outline',
        tone: 'violet',
        titleKey: 'editor.console.title',
        hintKey: 'editor.console.hint',
        requires: 'isEditor',
      },
      {
        route: 'Contributions',
        icon: 'file-edit-outline',
        tone: 'primary',
        titleKey: 'editor.contributions.title',
        hintKey: 'editor.contributions.hint',
      },
      {
        route: 'DirectoryEntry',
        icon: 'card-account-details-outline',
        tone: 'info',
        titleKey: 'community.directory.entry.title',
        requires: 'isSignedIn',
      },
      {
        route: 'BlockedMembers',
        icon: 'account-cancel-outline',
        tone: 'neutral',
        titleKey: 'community.blocks.title',
        requires: 'isSignedIn',
      },
    ],
  },
  {
    titleKey: 'me.app',
    rows: [
      {route: 'Storage', icon: 'database-outline', tone: 'info', titleKey: 'me.storage.title'},
      {route: 'Feedback', icon: 'message-text-outline', tone: 'violet', titleKey: 'me.feedback.title'},
      {route: 'About', icon: 'information-outline', tone: 'neutral', titleKey: 'me.about.title'},
    ],
  },
];
