openapi: 3.0.3
info:
  title: Canthus API
  version: 0.1.0
  description: |
    Every error is an `Error`. Any operation can answer 400 `malformed_request`, 413 `request_too_large`,
    422 `invalid_request`, 500 `internal_error` or 503 `unavailable`. An operation that takes a token answers
    401 `unauthorized` to a missing, expired or revoked one. A rate-limited operation answers 429 `rate_limited` with
    `Retry-After`. Each description names the operation's other error codes.

    Strings in a JSON request are trimmed before validation, lengths count Unicode code points, and NUL is refused.
    So is a value nested more than 32 levels deep.
    A request whose body has a client-generated `id` is idempotent: a repetition succeeds and changes nothing.
servers:
  - url: /
security:
  - userToken: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Check that this instance reaches its database
      security: []
      responses:
        '200':
          description: Healthy
          content: {application/json: {schema: {$ref: '#/components/schemas/Health'}}}
        default: {$ref: '#/components/responses/Failure'}
  /reachability:
    get:
      operationId: getReachability
      summary: Answer the app's connectivity probe
      security: []
      responses:
        '204': {description: Reachable}
    head:
      operationId: headReachability
      summary: Answer the app's connectivity probe
      security: []
      responses:
        '204': {description: Reachable}

  /sync:
    get:
      operationId: getSyncPage
      summary: Read the reference rows that changed after a cursor
      description: 410 `unknown_cursor` means that the client must start again without `since`.
      security: []
      parameters:
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: Up to 2,000 rows or about 1 MB, gzipped on request
          content: {application/json: {schema: {$ref: '#/components/schemas/SyncPage'}}}
        default: {$ref: '#/components/responses/Failure'}
  /images/{key}:
    get:
      operationId: getContentImage
      summary: Download the content image with a media key
      description: |
        Serves an image that a published item uses, and for 7 days a new upload that no item has used. With an
        editor's token it serves every image. 404 `not_found`.
      security: [{}, {userToken: []}]
      parameters:
        - $ref: '#/components/parameters/Key'
      responses:
        '200': {$ref: '#/components/responses/File'}
        '206': {$ref: '#/components/responses/File'}
        '304': {description: Not modified}
        '416': {description: The range starts past the end of the file}
        default: {$ref: '#/components/responses/Failure'}

  /auth/codes:
    post:
      operationId: requestSignInCode
      summary: Email a six-digit code, for signing in or creating an account
      description: |
        The code is valid for 10 minutes and replaces any earlier one. The response is the same whether or not the email
        has an account. Rate limited. 503 `mail_unavailable`.
      security: []
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/SignInCodeRequest'}}}
      responses:
        '204': {description: Sent}
        default: {$ref: '#/components/responses/Failure'}
  /auth/sign-in:
    post:
      operationId: signIn
      summary: Exchange a code for a token
      description: |
        422 `wrong_code`; 422 `expired_code` when the code is old, used or was guessed at five times.
        404 `account_not_found` follows only a correct code, and leaves it valid for `/auth/sign-up`.
      security: []
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/SignInRequest'}}}
      responses:
        '200':
          description: Signed in
          content: {application/json: {schema: {$ref: '#/components/schemas/Session'}}}
        default: {$ref: '#/components/responses/Failure'}
  /auth/sign-up:
    post:
      operationId: signUp
      summary: Exchange a code and a profile for an account and a token
      description: An email that has an account is signed in, and keeps its profile. 422 `wrong_code`, `expired_code`.
      security: []
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/SignUpRequest'}}}
      responses:
        '200':
          description: Signed in
          content: {application/json: {schema: {$ref: '#/components/schemas/Session'}}}
        default: {$ref: '#/components/responses/Failure'}
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the request's token
      description: The account's other tokens stay valid.
      responses:
        '204': {description: Signed out}
        default: {$ref: '#/components/responses/Failure'}
  /me:
    get:
      operationId: getAccount
      summary: Read the signed-in account
      responses:
        '200':
          description: The account
          content: {application/json: {schema: {$ref: '#/components/schemas/User'}}}
        default: {$ref: '#/components/responses/Failure'}
    put:
      operationId: updateProfile
      summary: Replace the profile
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/Profile'}}}
      responses:
        '200':
          description: The account
          content: {application/json: {schema: {$ref: '#/components/schemas/User'}}}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteAccount
      summary: Erase the account and its data
      responses:
        '204': {description: Erased}
        default: {$ref: '#/components/responses/Failure'}

  /bookmarks:
    get:
      operationId: listBookmarks
      summary: List all of the account's bookmarks and removals
      responses:
        '200':
          description: Newest first
          content: {application/json: {schema: {$ref: '#/components/schemas/BookmarkList'}}}
        default: {$ref: '#/components/responses/Failure'}
  /bookmarks/changes:
    post:
      operationId: changeBookmark
      summary: Add or remove a bookmark
      description: A removal always applies. An addition made before the item's last removal is ignored. Rate limited.
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/BookmarkChange'}}}
      responses:
        '204': {description: Applied or ignored}
        default: {$ref: '#/components/responses/Failure'}
  /runs:
    get:
      operationId: listRuns
      summary: Read the history entries that were saved or deleted after a cursor
      description: 410 `unknown_cursor` means that the client must start again without `since`.
      parameters:
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: Up to 200 changes
          content: {application/json: {schema: {$ref: '#/components/schemas/RunPage'}}}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createRun
      summary: Save a history entry
      description: An `id` that was deleted stays deleted. Rate limited.
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/Run'}}}
      responses:
        '204': {description: Saved}
        default: {$ref: '#/components/responses/Failure'}
  /runs/{id}:
    delete:
      operationId: deleteRun
      summary: Delete a history entry, also one that has not arrived yet
      description: Rate limited.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Deleted}
        default: {$ref: '#/components/responses/Failure'}

  /feedback:
    post:
      operationId: sendFeedback
      summary: Send feedback, with or without an account
      description: Rate limited.
      security: [{}, {userToken: []}]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/FeedbackRequest'}}}
      responses:
        '204': {description: Received}
        default: {$ref: '#/components/responses/Failure'}

  /media:
    get:
      operationId: listMedia
      summary: List the audio and video items
      security: []
      responses:
        '200':
          description: The items in display order
          content: {application/json: {schema: {$ref: '#/components/schemas/MediaList'}}}
        default: {$ref: '#/components/responses/Failure'}
  /media/{key}:
    get:
      operationId: getMediaFile
      summary: Download the file with a `remoteKey`
      description: |
        To resume, send `Range` with the `ETag` in `If-Range`. A file that has changed comes whole, with 200.
      security: []
      x-timeout-seconds: 3600
      parameters:
        - $ref: '#/components/parameters/Key'
      responses:
        '200': {$ref: '#/components/responses/File'}
        '206': {$ref: '#/components/responses/File'}
        '304': {description: Not modified}
        '416': {description: The range starts past the end of the file}
        default: {$ref: '#/components/responses/Failure'}

  /share:
    get:
      operationId: listShareLinks
      summary: List the account's share links that have not expired
      responses:
        '200':
          description: Newest first
          content: {application/json: {schema: {$ref: '#/components/schemas/ShareLinkList'}}}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createShareLink
      summary: Create a link to a patient-facing item, valid for 14 days
      description: Rate limited. 404 `not_found`, 422 `not_patient_facing`.
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ShareLinkRequest'}}}
      responses:
        '201':
          description: Created
          content: {application/json: {schema: {$ref: '#/components/schemas/ShareLink'}}}
        default: {$ref: '#/components/responses/Failure'}
  /share/{token}:
    get:
      operationId: getSharedItem
      summary: Read the item that a share link names
      description: 410 `share_link_expired`. 404 `not_found` if the link was revoked or its item withdrawn.
      security: []
      parameters:
        - $ref: '#/components/parameters/Token'
      responses:
        '200':
          description: The current version of the item
          content: {application/json: {schema: {$ref: '#/components/schemas/SharedItem'}}}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: revokeShareLink
      summary: Revoke one of the account's share links
      parameters:
        - $ref: '#/components/parameters/Token'
      responses:
        '204': {description: Revoked}
        default: {$ref: '#/components/responses/Failure'}
  /s/{token}:
    get:
      operationId: getSharePage
      summary: Show a share link as a web page; this is the link's `url`
      security: []
      parameters:
        - $ref: '#/components/parameters/Token'
      responses:
        '200': {$ref: '#/components/responses/Page'}
        '404': {$ref: '#/components/responses/Page'}
        '410': {$ref: '#/components/responses/Page'}
        '503': {$ref: '#/components/responses/Page'}
        default: {$ref: '#/components/responses/Failure'}
  /assets/{key}:
    get:
      operationId: getPageAsset
      summary: Download a style sheet, script, font or icon of the share page
      security: []
      parameters:
        - $ref: '#/components/parameters/Key'
      responses:
        '200': {$ref: '#/components/responses/File'}
        '206': {$ref: '#/components/responses/File'}
        '304': {description: Not modified}
        '416': {description: The range starts past the end of the file}
        default: {$ref: '#/components/responses/Failure'}

  /forums:
    get:
      operationId: listForums
      summary: List the forums
      security: []
      responses:
        '200':
          description: The forums in display order
          content: {application/json: {schema: {$ref: '#/components/schemas/ForumList'}}}
        default: {$ref: '#/components/responses/Failure'}
  /forums/{forumId}/threads:
    get:
      operationId: listThreads
      summary: List a forum's threads
      description: Omits a thread whose opening post is hidden, deleted or by a blocked member.
      security: [{}, {userToken: []}]
      parameters:
        - $ref: '#/components/parameters/ForumId'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Up to 20 threads, most recently active first
          content: {application/json: {schema: {$ref: '#/components/schemas/ThreadPage'}}}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createThread
      summary: Start a thread and follow it
      description: |
        The thread and its opening post both take `id`. Rate limited. 403 `rules_not_accepted`, `suspended`. 409
        `duplicate_id`. 422 `patient_identifier`, `image_not_found`.
      parameters:
        - $ref: '#/components/parameters/ForumId'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ThreadRequest'}}}
      responses:
        '201':
          description: Created
          content: {application/json: {schema: {$ref: '#/components/schemas/Thread'}}}
        default: {$ref: '#/components/responses/Failure'}
  /threads/{id}:
    get:
      operationId: getThread
      summary: Read a thread without its posts
      security: [{}, {userToken: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The thread
          content: {application/json: {schema: {$ref: '#/components/schemas/Thread'}}}
        default: {$ref: '#/components/responses/Failure'}
  /threads/{id}/posts:
    get:
      operationId: listPosts
      summary: List a thread's posts
      description: The `cursor` of the last page stays valid, and later returns the posts that were added since.
      security: [{}, {userToken: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Up to 30 posts, oldest first
          content: {application/json: {schema: {$ref: '#/components/schemas/PostPage'}}}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createPost
      summary: Reply to a thread
      description: |
        Rate limited. 403 `rules_not_accepted`, `suspended`, `thread_locked`. 409 `duplicate_id`. 422
        `patient_identifier`, `image_not_found`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PostRequest'}}}
      responses:
        '201':
          description: Created
          content: {application/json: {schema: {$ref: '#/components/schemas/Post'}}}
        default: {$ref: '#/components/responses/Failure'}
  /posts/{id}:
    put:
      operationId: updatePost
      summary: Edit one's own post
      description: |
        Rate limited. 403 `rules_not_accepted`, `suspended`, `not_author`, `thread_locked`, `post_hidden`. 422
        `patient_identifier`, `image_not_found`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PostUpdate'}}}
      responses:
        '200':
          description: The post
          content: {application/json: {schema: {$ref: '#/components/schemas/Post'}}}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deletePost
      summary: Erase the text and image of one's own post
      description: 403 `not_author`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Deleted}
        default: {$ref: '#/components/responses/Failure'}
  /posts/{id}/reports:
    post:
      operationId: reportPost
      summary: Report a post
      description: |
        One `patientData` report, or open reports from three users, hides the post. A user counts once. Rate limited.
        403 `suspended`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ReportRequest'}}}
      responses:
        '204': {description: Received}
        default: {$ref: '#/components/responses/Failure'}
  /post-changes:
    get:
      operationId: listPostChanges
      summary: Read the posts of all forums that changed after a cursor
      description: |
        Covers posts that were created, edited, hidden, restored, deleted or anonymized. Without `since` it returns no
        post and the current cursor: get that before caching a thread, and catch up after each `ready` event. 410
        `unknown_cursor` means that the client must drop its cache and start again.
      security: [{}, {userToken: []}]
      parameters:
        - $ref: '#/components/parameters/Since'
      responses:
        '200':
          description: The current state of up to 200 posts, in order of change
          content: {application/json: {schema: {$ref: '#/components/schemas/PostPage'}}}
        default: {$ref: '#/components/responses/Failure'}
  /ws:
    get:
      operationId: openEventSocket
      summary: Receive forum events on a WebSocket
      description: |
        The first message, within 10 seconds, is `{"token": "…"}`, or `{}` when signed out. The server answers with a
        `ready` event and then sends the events of every forum. Close code 4401 means that the token is invalid or its
        account was deleted; after any other code, reconnect.
      security: []
      responses:
        '101':
          description: Each later message is one event
          content: {application/json: {schema: {$ref: '#/components/schemas/Event'}}}
        default: {$ref: '#/components/responses/Failure'}
  /uploads:
    post:
      operationId: uploadPostImage
      summary: Upload a JPEG or PNG image for a post
      description: |
        At most 10 MB, 25 megapixels and 20,000 pixels on a side. It is stored as a JPEG without metadata, at most 2,048
        pixels on a side, and deleted if no post uses it within 7 days. Rate limited. 403 `rules_not_accepted`,
        `suspended`. 422 `invalid_image`, `image_too_large`.
      x-max-body-bytes: 10485760
      x-timeout-seconds: 300
      requestBody: {$ref: '#/components/requestBodies/Upload'}
      responses:
        '201':
          description: Stored
          content: {application/json: {schema: {$ref: '#/components/schemas/Image'}}}
        default: {$ref: '#/components/responses/Failure'}
  /uploads/{key}:
    get:
      operationId: getPostImage
      summary: Download the image of a visible post
      description: With an editor's token it also serves the image of a hidden post.
      security: [{}, {userToken: []}]
      parameters:
        - $ref: '#/components/parameters/Key'
      responses:
        '200': {$ref: '#/components/responses/File'}
        '206': {$ref: '#/components/responses/File'}
        '304': {description: Not modified}
        '416': {description: The range starts past the end of the file}
        default: {$ref: '#/components/responses/Failure'}
  /follows:
    get:
      operationId: listFollowedThreads
      summary: List the followed threads, with their unread counts
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Up to 20 threads, most recently active first
          content: {application/json: {schema: {$ref: '#/components/schemas/ThreadPage'}}}
        default: {$ref: '#/components/responses/Failure'}
  /threads/{id}/follow:
    put:
      operationId: followThread
      summary: Follow a thread; its present posts count as read
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Followed}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: unfollowThread
      summary: Stop following a thread
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Not followed}
        default: {$ref: '#/components/responses/Failure'}
  /threads/{id}/read:
    put:
      operationId: markThreadRead
      summary: Mark a followed thread as read up to a post
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ReadMarker'}}}
      responses:
        '204': {description: Marked}
        default: {$ref: '#/components/responses/Failure'}
  /blocks:
    get:
      operationId: listBlockedMembers
      summary: List the members that the account has blocked
      responses:
        '200':
          description: In order of name
          content: {application/json: {schema: {$ref: '#/components/schemas/MemberList'}}}
        default: {$ref: '#/components/responses/Failure'}
  /blocks/{id}:
    put:
      operationId: blockMember
      summary: Block a member
      description: 422 `cannot_block_self`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Blocked}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: unblockMember
      summary: Unblock a member
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Not blocked}
        default: {$ref: '#/components/responses/Failure'}
  /me/rules-acceptance:
    put:
      operationId: acceptRules
      summary: Accept the community rules, as posting requires
      responses:
        '200':
          description: The account
          content: {application/json: {schema: {$ref: '#/components/schemas/User'}}}
        default: {$ref: '#/components/responses/Failure'}

  /directory:
    get:
      operationId: listDirectoryEntries
      summary: List the approved directory entries
      parameters:
        - {
            name: specialty,
            in: query,
            schema: {$ref: '#/components/schemas/Specialty'},
            x-go-type-skip-optional-pointer: true,
          }
        - $ref: '#/components/parameters/Region'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Up to 50 entries, in order of name
          content: {application/json: {schema: {$ref: '#/components/schemas/DirectoryPage'}}}
        default: {$ref: '#/components/responses/Failure'}
  /me/directory-entry:
    get:
      operationId: getOwnDirectoryEntry
      summary: Read the account's directory entry
      description: 404 `not_found` if the user has not opted in.
      responses:
        '200':
          description: The entry in any state
          content: {application/json: {schema: {$ref: '#/components/schemas/DirectoryEntry'}}}
        default: {$ref: '#/components/responses/Failure'}
    put:
      operationId: saveDirectoryEntry
      summary: Opt in to the directory, or edit the entry
      description: A new or changed entry is `pending` until an editor approves it. Rate limited. 403 `suspended`.
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/DirectoryEntryRequest'}}}
      responses:
        '200':
          description: The entry
          content: {application/json: {schema: {$ref: '#/components/schemas/DirectoryEntry'}}}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: withdrawDirectoryEntry
      summary: Withdraw from the directory
      responses:
        '204': {description: Erased}
        default: {$ref: '#/components/responses/Failure'}

  /feeds:
    get:
      operationId: listFeeds
      summary: List the active feeds
      security: []
      responses:
        '200':
          description: In order of title
          content: {application/json: {schema: {$ref: '#/components/schemas/FeedList'}}}
        default: {$ref: '#/components/responses/Failure'}
  /feeds/{feedId}/items:
    get:
      operationId: listFeedItems
      summary: List an active feed's headlines
      security: []
      parameters:
        - $ref: '#/components/parameters/FeedId'
      responses:
        '200':
          description: The newest 50
          content: {application/json: {schema: {$ref: '#/components/schemas/FeedItemList'}}}
        default: {$ref: '#/components/responses/Failure'}

  /editor/reports:
    get:
      operationId: listReportedPosts
      summary: List the posts that have open reports
      security: [{editorToken: []}]
      responses:
        '200':
          description: The first 100; hidden posts come first, then the oldest
          content: {application/json: {schema: {$ref: '#/components/schemas/ReportedPostList'}}}
        default: {$ref: '#/components/responses/Failure'}
  /editor/posts/{id}/ruling:
    post:
      operationId: ruleOnReports
      summary: Close a post's open reports
      description: |
        `uphold` hides the post and `dismiss` restores it. 409 `already_decided`.
      security: [{editorToken: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/Ruling'}}}
      responses:
        '204': {description: Closed}
        default: {$ref: '#/components/responses/Failure'}
  /editor/threads/{id}/lock:
    put:
      operationId: lockThread
      summary: Lock a thread
      security: [{editorToken: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Locked}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: unlockThread
      summary: Unlock a thread
      security: [{editorToken: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Unlocked}
        default: {$ref: '#/components/responses/Failure'}
  /editor/suspensions:
    get:
      operationId: listSuspendedMembers
      summary: List the suspended members
      security: [{editorToken: []}]
      responses:
        '200':
          description: In order of name
          content: {application/json: {schema: {$ref: '#/components/schemas/MemberList'}}}
        default: {$ref: '#/components/responses/Failure'}
  /editor/suspensions/{id}:
    put:
      operationId: suspendMember
      summary: Suspend a member
      description: The member can still read, and leaves the directory. 422 `cannot_suspend_editor`.
      security: [{editorToken: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Suspended}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: reinstateMember
      summary: End a member's suspension
      security: [{editorToken: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Reinstated}
        default: {$ref: '#/components/responses/Failure'}
  /editor/directory:
    get:
      operationId: listPendingDirectoryEntries
      summary: List the directory entries that wait for approval
      security: [{editorToken: []}]
      responses:
        '200':
          description: The oldest 100
          content: {application/json: {schema: {$ref: '#/components/schemas/DirectoryEntryList'}}}
        default: {$ref: '#/components/responses/Failure'}
  /editor/directory/{id}/decision:
    post:
      operationId: decideDirectoryEntry
      summary: List a directory entry, or refuse or remove it
      description: 409 `version_conflict` if its owner has changed it since `version`.
      security: [{editorToken: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/DirectoryDecision'}}}
      responses:
        '204': {description: Decided}
        default: {$ref: '#/components/responses/Failure'}
  /editor/feeds:
    get:
      operationId: listFeedStatuses
      summary: List every feed with the outcome of its last fetch
      security: [{editorToken: []}]
      responses:
        '200':
          description: In order of title
          content: {application/json: {schema: {$ref: '#/components/schemas/FeedStatusList'}}}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createFeed
      summary: Add a feed
      description: An active feed is fetched at once, and `lastError` gives the outcome. 409 `duplicate_feed`.
      security: [{editorToken: []}]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/FeedRequest'}}}
      responses:
        '201':
          description: Created
          content: {application/json: {schema: {$ref: '#/components/schemas/FeedStatus'}}}
        default: {$ref: '#/components/responses/Failure'}
  /editor/feeds/{feedId}:
    put:
      operationId: updateFeed
      summary: Edit, activate or deactivate a feed
      description: An active feed is fetched at once, and `lastError` gives the outcome. 409 `duplicate_feed`.
      security: [{editorToken: []}]
      parameters:
        - $ref: '#/components/parameters/FeedId'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/FeedRequest'}}}
      responses:
        '200':
          description: The feed
          content: {application/json: {schema: {$ref: '#/components/schemas/FeedStatus'}}}
        default: {$ref: '#/components/responses/Failure'}
  /editor/feeds/{feedId}/fetch:
    post:
      operationId: fetchFeed
      summary: Fetch a feed now, also an inactive one, to check its address
      security: [{editorToken: []}]
      parameters:
        - $ref: '#/components/parameters/FeedId'
      responses:
        '200':
          description: The feed; `lastError` gives the outcome
          content: {application/json: {schema: {$ref: '#/components/schemas/FeedStatus'}}}
        default: {$ref: '#/components/responses/Failure'}

  /editor/audit-log:
    get:
      operationId: listAuditEntries
      summary: List what editors have done
      security: [{editorToken: []}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Up to 50 entries, newest first
          content: {application/json: {schema: {$ref: '#/components/schemas/AuditPage'}}}
        default: {$ref: '#/components/responses/Failure'}

  /contributions:
    get:
      operationId: listOwnContributions
      summary: List the account's contributions
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Up to 20, newest first
          content: {application/json: {schema: {$ref: '#/components/schemas/ContributionPage'}}}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createContribution
      summary: Suggest an edit or a new item
      description: Rate limited. 403 `suspended`. 404 `not_found` if the item was withdrawn. 409 `duplicate_id`.
      x-max-body-bytes: 1048576
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ContributionRequest'}}}
      responses:
        '201':
          description: Submitted
          content: {application/json: {schema: {$ref: '#/components/schemas/Contribution'}}}
        default: {$ref: '#/components/responses/Failure'}
  /editor/queues:
    get:
      operationId: getQueueCounts
      summary: Count what waits in each queue
      security: [{editorToken: []}]
      responses:
        '200':
          description: The counts
          content: {application/json: {schema: {$ref: '#/components/schemas/QueueCounts'}}}
        default: {$ref: '#/components/responses/Failure'}
  /editor/contributions:
    get:
      operationId: listSubmittedContributions
      summary: List the contributions that wait for review
      security: [{editorToken: []}]
      responses:
        '200':
          description: The oldest 100
          content: {application/json: {schema: {$ref: '#/components/schemas/ContributionList'}}}
        default: {$ref: '#/components/responses/Failure'}
  /editor/contributions/{id}:
    get:
      operationId: getContributionReview
      summary: Read a contribution with the texts to compare it to
      security: [{editorToken: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The contribution
          content: {application/json: {schema: {$ref: '#/components/schemas/ContributionReview'}}}
        default: {$ref: '#/components/responses/Failure'}
  /editor/contributions/{id}/accept:
    post:
      operationId: acceptContribution
      summary: Accept a contribution and publish it
      description: |
        Without `draft` it publishes the suggestion as it is. That fails with 409 `contribution_outdated` if
        `isOutdated`, and with 422 if a new item's kind needs `details`; the editor then completes it and sends it as
        `draft`. 409 `already_decided`, and the errors of `PUT /editor/items/{itemId}`.
      security: [{editorToken: []}]
      x-max-body-bytes: 1048576
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/Acceptance'}}}
      responses:
        '200':
          description: The published item
          content: {application/json: {schema: {$ref: '#/components/schemas/ContentItem'}}}
        default: {$ref: '#/components/responses/Failure'}
  /editor/contributions/{id}/reject:
    post:
      operationId: rejectContribution
      summary: Reject a contribution with a note
      description: 409 `already_decided`.
      security: [{editorToken: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/Rejection'}}}
      responses:
        '204': {description: Rejected}
        default: {$ref: '#/components/responses/Failure'}
  /editor/feedback:
    get:
      operationId: listFeedback
      summary: List users' feedback
      security: [{editorToken: []}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Up to 50 messages, newest first
          content: {application/json: {schema: {$ref: '#/components/schemas/FeedbackPage'}}}
        default: {$ref: '#/components/responses/Failure'}
  /editor/feedback/{id}/read:
    put:
      operationId: markFeedbackRead
      summary: Mark a feedback message as read
      security: [{editorToken: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': {description: Marked}
        default: {$ref: '#/components/responses/Failure'}

  /editor/items/{itemId}:
    get:
      operationId: getEditableItem
      summary: Read the latest version of an item, also a withdrawn one
      security: [{editorToken: []}]
      parameters:
        - $ref: '#/components/parameters/ItemId'
      responses:
        '200':
          description: The item
          content: {application/json: {schema: {$ref: '#/components/schemas/EditableItem'}}}
        default: {$ref: '#/components/responses/Failure'}
    put:
      operationId: publishItem
      summary: Create an item or publish its next version
      description: |
        The server derives `mediaKeys` and `patientFacing`, and a changed item becomes `unreviewed`. It checks `details`
        against the rules of the kind, and that images and new links exist. 409 `version_conflict`, or `item_exists` if
        `baseVersion` is 0.
      security: [{editorToken: []}]
      x-max-body-bytes: 1048576
      parameters:
        - $ref: '#/components/parameters/ItemId'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ItemDraft'}}}
      responses:
        '200':
          description: The published item
          content: {application/json: {schema: {$ref: '#/components/schemas/ContentItem'}}}
        default: {$ref: '#/components/responses/Failure'}
  /editor/items/{itemId}/withdraw:
    post:
      operationId: withdrawItem
      summary: Remove an item from every phone
      description: |
        This also counts as a version. Publishing or restoring brings the item back. 409 `version_conflict`.
      security: [{editorToken: []}]
      parameters:
        - $ref: '#/components/parameters/ItemId'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/Withdrawal'}}}
      responses:
        '204': {description: Withdrawn}
        default: {$ref: '#/components/responses/Failure'}
  /editor/items/{itemId}/review:
    post:
      operationId: reviewItem
      summary: Mark an item as clinically reviewed
      description: Sets `details.reviewedBy` and `details.reviewedAt`. 409 `version_conflict`.
      security: [{editorToken: []}]
      parameters:
        - $ref: '#/components/parameters/ItemId'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ClinicalReview'}}}
      responses:
        '200':
          description: The published item
          content: {application/json: {schema: {$ref: '#/components/schemas/ContentItem'}}}
        default: {$ref: '#/components/responses/Failure'}
  /editor/items/{itemId}/versions:
    get:
      operationId: listItemVersions
      summary: List an item's versions
      security: [{editorToken: []}]
      parameters:
        - $ref: '#/components/parameters/ItemId'
      responses:
        '200':
          description: The newest 100; none until an editor changes the item
          content: {application/json: {schema: {$ref: '#/components/schemas/ItemVersionList'}}}
        default: {$ref: '#/components/responses/Failure'}
  /editor/items/{itemId}/restore:
    post:
      operationId: restoreItem
      summary: Publish an earlier version again, as the next one
      description: 409 `version_conflict`.
      security: [{editorToken: []}]
      parameters:
        - $ref: '#/components/parameters/ItemId'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/Restoration'}}}
      responses:
        '200':
          description: The published item
          content: {application/json: {schema: {$ref: '#/components/schemas/ContentItem'}}}
        default: {$ref: '#/components/responses/Failure'}
  /editor/withdrawn-items:
    get:
      operationId: listWithdrawnItems
      summary: List the items that editors have withdrawn
      security: [{editorToken: []}]
      responses:
        '200':
          description: The latest 100
          content: {application/json: {schema: {$ref: '#/components/schemas/ContentItemList'}}}
        default: {$ref: '#/components/responses/Failure'}
  /editor/images:
    post:
      operationId: uploadContentImage
      summary: Upload a JPEG or PNG content image
      description: The limits and errors are those of `POST /uploads`.
      security: [{editorToken: []}]
      x-max-body-bytes: 10485760
      x-timeout-seconds: 300
      requestBody: {$ref: '#/components/requestBodies/Upload'}
      responses:
        '201':
          description: Stored; `GET /images/{key}` serves both keys
          content: {application/json: {schema: {$ref: '#/components/schemas/ContentImage'}}}
        default: {$ref: '#/components/responses/Failure'}
  /editor/recordings:
    post:
      operationId: uploadRecording
      summary: Upload an MP4, M4A or MP3 file for a media item
      description: At most 500 MB. It is deleted if no item uses it within 7 days. 422 `invalid_recording`.
      security: [{editorToken: []}]
      x-max-body-bytes: 524288000
      x-timeout-seconds: 3600
      requestBody: {$ref: '#/components/requestBodies/Upload'}
      responses:
        '201':
          description: Stored
          content: {application/json: {schema: {$ref: '#/components/schemas/Recording'}}}
        default: {$ref: '#/components/responses/Failure'}
  /editor/media:
    post:
      operationId: addMediaItem
      summary: Add an audio or video item
      security: [{editorToken: []}]
      x-max-body-bytes: 1048576
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/MediaItemRequest'}}}
      responses:
        '201':
          description: Added
          content: {application/json: {schema: {$ref: '#/components/schemas/MediaItem'}}}
        default: {$ref: '#/components/responses/Failure'}
  /editor/media/{mediaId}:
    delete:
      operationId: removeMediaItem
      summary: Remove an audio or video item
      security: [{editorToken: []}]
      parameters:
        - {name: mediaId, in: path, required: true, schema: {type: string, maxLength: 200}}
      responses:
        '204': {description: Removed}
        default: {$ref: '#/components/responses/Failure'}
  /editor/calculators/{calculatorId}/rule-table/check:
    post:
      operationId: checkRuleTable
      summary: Check a rule table and compare it to the published one
      description: 422 `invalid_rule_table`, whose `details` name the fields of the table.
      security: [{editorToken: []}]
      x-max-body-bytes: 1048576
      parameters:
        - $ref: '#/components/parameters/CalculatorId'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/RuleTableCheckRequest'}}}
      responses:
        '200':
          description: The table is valid; nothing was published
          content: {application/json: {schema: {$ref: '#/components/schemas/RuleTableCheck'}}}
        default: {$ref: '#/components/responses/Failure'}
  /editor/calculators/{calculatorId}/rule-table:
    put:
      operationId: publishRuleTable
      summary: Publish a rule table as the calculator's next version
      description: 409 `version_conflict`. 422 `invalid_rule_table`, `no_changes`.
      security: [{editorToken: []}]
      x-max-body-bytes: 1048576
      parameters:
        - $ref: '#/components/parameters/CalculatorId'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/RuleTableRequest'}}}
      responses:
        '200':
          description: The published definition
          content: {application/json: {schema: {$ref: '#/components/schemas/CalculatorDef'}}}
        default: {$ref: '#/components/responses/Failure'}

components:
  securitySchemes:
    userToken: {type: http, scheme: bearer}
    editorToken: {type: http, scheme: bearer, description: The token of an editor. Any other gets 403 `editor_only`.}

  parameters:
    Id: {name: id, in: path, required: true, schema: {$ref: '#/components/schemas/Uuid'}}
    Key: {name: key, in: path, required: true, schema: {$ref: '#/components/schemas/FileKey'}}
    Since:
      name: since
      in: query
      description: The `cursor` of the previous response. Absent or empty on the first request.
      allowEmptyValue: true
      schema: {type: string, maxLength: 200}
      x-go-type-skip-optional-pointer: true
    Token: {name: token, in: path, required: true, schema: {type: string}}
    ForumId: {name: forumId, in: path, required: true, schema: {$ref: '#/components/schemas/Slug'}}
    FeedId: {name: feedId, in: path, required: true, schema: {$ref: '#/components/schemas/Slug'}}
    Cursor:
      name: cursor
      in: query
      description: The `cursor` of the previous page. Absent or empty for the first page.
      allowEmptyValue: true
      schema: {type: string, maxLength: 200}
      x-go-type-skip-optional-pointer: true
    Region:
      name: region
      in: query
      description: Words that the region must contain, in any letter case, with or without accents
      allowEmptyValue: true
      schema: {type: string, maxLength: 100}
      x-go-type-skip-optional-pointer: true
    ItemId: {name: itemId, in: path, required: true, schema: {$ref: '#/components/schemas/Slug'}}
    CalculatorId: {name: calculatorId, in: path, required: true, schema: {type: string, maxLength: 100}}

  responses:
    Failure:
      description: An error
      content: {application/json: {schema: {$ref: '#/components/schemas/Error'}}}
    File:
      description: The file or the requested range, with a strong `ETag`
      content: {'*/*': {}}
    Page:
      description: A web page
      content: {text/html: {}}

  requestBodies:
    Upload:
      required: true
      content:
        multipart/form-data:
          schema:
            type: object
            required: [file]
            properties:
              file: {type: string, format: binary}

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: {type: string, description: A stable identifier for programs}
        message: {type: string, description: A sentence that is fit to show to the user}
        details: {type: array, items: {$ref: '#/components/schemas/FieldError'}}
    FieldError:
      type: object
      required: [field, message]
      properties:
        field: {type: string, description: 'A parameter name or a dotted path in the body, such as `bands.2.max`'}
        message: {type: string, description: A sentence to show beside the field}
    Uuid: {type: string, format: uuid}
    FileKey: {type: string, maxLength: 200, pattern: '^[A-Za-z0-9][A-Za-z0-9._-]*$'}
    JsonObject: {type: object, additionalProperties: true, x-go-type: 'map[string]any'}
    Health:
      type: object
      required: [status]
      properties:
        status: {type: string, enum: [ok]}

    SyncPage:
      type: object
      required: [contentItems, ddxRules, codes, codeMaps, calculatorDefs, deletions, cursor, hasMore]
      properties:
        contentItems: {type: array, items: {$ref: '#/components/schemas/ContentItem'}}
        ddxRules: {type: array, items: {$ref: '#/components/schemas/DdxRule'}}
        codes: {type: array, items: {$ref: '#/components/schemas/Code'}}
        codeMaps: {type: array, items: {$ref: '#/components/schemas/CodeMap'}}
        calculatorDefs: {type: array, items: {$ref: '#/components/schemas/CalculatorDef'}}
        deletions: {type: array, items: {$ref: '#/components/schemas/Deletion'}}
        cursor: {type: string}
        hasMore: {type: boolean}
    Deletion:
      type: object
      required: [collection, id]
      properties:
        collection: {type: string, enum: [contentItems, ddxRules, codes, codeMaps, calculatorDefs]}
        id: {type: string}
    ContentKind:
      type: string
      enum:
        [
          wiki,
          atlas,
          diagram,
          drug,
          term,
          acronym,
          eponym,
          gene,
          mnemonic,
          workup,
          treatment,
          education,
          symptomCard,
          journal,
        ]
    ContentItem:
      type: object
      required:
        [
          id,
          kind,
          title,
          summary,
          aliases,
          tags,
          bodyMd,
          mediaKeys,
          details,
          patientFacing,
          reviewStatus,
          version,
          updatedAt,
        ]
      properties:
        id: {type: string}
        kind: {$ref: '#/components/schemas/ContentKind'}
        title: {type: string}
        summary: {type: string}
        aliases: {type: array, items: {type: string}}
        tags: {type: array, items: {type: string}}
        bodyMd: {type: string}
        mediaKeys: {type: array, items: {type: string}}
        details: {$ref: '#/components/schemas/JsonObject'}
        patientFacing: {type: boolean}
        reviewStatus: {type: string, enum: [unreviewed, reviewed]}
        version: {type: integer}
        updatedAt: {type: string, format: date-time}
    DdxRule:
      type: object
      required: [id, conditionId, findings, weight]
      properties:
        id: {type: string}
        conditionId: {type: string}
        findings: {type: array, items: {type: string}}
        weight: {type: number, format: double, minimum: 0, maximum: 1}
    Code:
      type: object
      required: [id, system, code, title, parentCode, billable, aliases, release]
      properties:
        id: {type: string, example: 'icd10:H40.11'}
        system: {type: string, enum: [icd9, icd10]}
        code: {type: string, description: 'A chapter or block has a range, such as `H40-H42`'}
        title: {type: string}
        parentCode: {type: string, nullable: true}
        billable: {type: boolean}
        aliases: {type: array, items: {type: string}}
        release: {type: string, example: FY2027}
    CodeMap:
      type: object
      required: [id, icd9, icd10, flag, scenario, choiceList]
      properties:
        id: {type: string, description: '`<icd9>:<scenario>:<choiceList>:<icd10>`'}
        icd9: {type: string}
        icd10: {type: string, description: Empty when `flag` is `noMap`}
        flag: {type: string, enum: [exact, approximate, noMap, combination]}
        scenario: {type: integer, description: 0 outside a combination}
        choiceList: {type: integer, description: 0 outside a combination}
    CalculatorDef:
      type: object
      required: [id, name, summary, aliases, version, sourceNote, details, inputsSchema, ruleTable, ruleTableSchema]
      properties:
        id: {type: string}
        name: {type: string}
        summary: {type: string}
        aliases: {type: array, items: {type: string}}
        version: {type: integer}
        sourceNote: {type: string}
        details: {$ref: '#/components/schemas/JsonObject'}
        inputsSchema: {type: array, items: {$ref: '#/components/schemas/JsonObject'}}
        ruleTable: {$ref: '#/components/schemas/JsonObject'}
        ruleTableSchema: {$ref: '#/components/schemas/JsonObject'}

    Email: {type: string, minLength: 1, maxLength: 254, description: Letter case and spaces make no difference}
    Profession: {type: string, enum: [ophthalmologist, optometrist, student, resident, other]}
    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: {$ref: '#/components/schemas/Email'}
    SignInRequest:
      type: object
      required: [email, code]
      properties:
        email: {$ref: '#/components/schemas/Email'}
        code: {type: string, minLength: 1, maxLength: 20, description: Six digits; spaces are ignored}
    SignUpRequest:
      allOf:
        - $ref: '#/components/schemas/SignInRequest'
        - $ref: '#/components/schemas/Profile'
    Profile:
      type: object
      required: [displayName, profession, country]
      properties:
        displayName: {type: string, minLength: 2, maxLength: 40}
        profession: {$ref: '#/components/schemas/Profession'}
        country: {type: string, pattern: '^[A-Z]{2}$', description: ISO 3166-1 alpha-2}
    User:
      type: object
      required: [id, email, displayName, profession, country, role, hasAcceptedRules, isSuspended, createdAt]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        email: {type: string}
        displayName: {type: string}
        profession: {$ref: '#/components/schemas/Profession'}
        country: {type: string}
        role: {type: string, enum: [user, editor]}
        hasAcceptedRules: {type: boolean, description: Whether the user has accepted the community rules}
        isSuspended: {type: boolean, description: A suspended member can read the community but not write to it}
        createdAt: {type: string, format: date-time}
    Session:
      type: object
      required: [token, user]
      properties:
        token: {type: string}
        user: {$ref: '#/components/schemas/User'}

    Bookmark:
      type: object
      required: [itemId, createdAt]
      properties:
        itemId: {type: string}
        createdAt: {type: string, format: date-time}
    BookmarkList:
      type: object
      required: [items, removedItemIds]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Bookmark'}}
        removedItemIds: {type: array, items: {type: string}}
    BookmarkChange:
      type: object
      required: [id, itemId, action, changedAt]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        itemId: {type: string, minLength: 1, maxLength: 200, description: 'A content item id, or `calculator:<id>`'}
        action: {type: string, enum: [add, remove]}
        changedAt:
          type: string
          format: date-time
          description: When the user made the change. It becomes the `createdAt` of an added bookmark.
    Run:
      type: object
      required: [id, kind, toolId, version, inputs, result, createdAt]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        kind: {type: string, enum: [calculator, visionTest]}
        toolId: {type: string, minLength: 1, maxLength: 100, description: A calculator id or a vision test type}
        version: {$ref: '#/components/schemas/Version'}
        inputs: {$ref: '#/components/schemas/JsonObject'}
        result: {$ref: '#/components/schemas/JsonObject'}
        createdAt: {type: string, format: date-time}
    Version: {type: integer, minimum: 1, maximum: 1000000}
    RunPage:
      type: object
      required: [items, deletedIds, cursor, hasMore]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Run'}}
        deletedIds: {type: array, items: {$ref: '#/components/schemas/Uuid'}}
        cursor: {type: string}
        hasMore: {type: boolean}
    FeedbackRequest:
      type: object
      required: [id, text, appVersion]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        text: {type: string, minLength: 10, maxLength: 2000}
        appVersion: {type: string, minLength: 1, maxLength: 60}

    MediaKind: {type: string, enum: [audio, video]}
    TranscriptCue:
      type: object
      required: [startSec, endSec, text]
      properties:
        startSec: {type: number, format: double, minimum: 0, maximum: 86400}
        endSec: {type: number, format: double, minimum: 0, maximum: 86400}
        text: {type: string, minLength: 1, maxLength: 2000}
    MediaItem:
      type: object
      required: [id, kind, title, summary, durationSec, bytes, remoteKey, thumbnailKey, transcript]
      properties:
        id: {type: string}
        kind: {$ref: '#/components/schemas/MediaKind'}
        title: {type: string}
        summary: {type: string}
        durationSec: {type: integer}
        bytes: {type: integer, format: int64}
        remoteKey: {type: string}
        thumbnailKey: {type: string, nullable: true, description: The media key of a content image}
        transcript: {type: array, items: {$ref: '#/components/schemas/TranscriptCue'}}
    MediaList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/MediaItem'}}

    Slug: {type: string, maxLength: 120, pattern: '^[a-z0-9]+(-[a-z0-9]+)*$'}
    ShareLinkRequest:
      type: object
      required: [itemId]
      properties:
        itemId: {$ref: '#/components/schemas/Slug'}
    ShareLink:
      type: object
      required: [token, url, itemId, itemTitle, createdAt, expiresAt]
      properties:
        token: {type: string}
        url: {type: string, description: The address to give to the patient}
        itemId: {type: string}
        itemTitle: {type: string}
        createdAt: {type: string, format: date-time}
        expiresAt: {type: string, format: date-time}
    ShareLinkList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ShareLink'}}
    SharedItem:
      type: object
      required: [item, expiresAt]
      properties:
        item: {$ref: '#/components/schemas/ContentItem'}
        expiresAt: {type: string, format: date-time}

    Forum:
      type: object
      required: [id, title, description, threadCount, lastPostAt]
      properties:
        id: {type: string}
        title: {type: string}
        description: {type: string}
        threadCount: {type: integer}
        lastPostAt: {type: string, format: date-time, nullable: true}
    ForumList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Forum'}}
    Member:
      type: object
      description: A deleted account is named "Former member", and has no `id` or `profession`.
      required: [id, displayName, profession, isEditor]
      properties:
        id: {type: string, format: uuid, nullable: true}
        displayName: {type: string}
        profession: {type: string, nullable: true, description: A `Profession`}
        isEditor: {type: boolean}
    MemberList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Member'}}
    PostState:
      type: string
      description: Only a `visible` post has text and an image. `blocked` means that the viewer has blocked its author.
      enum: [visible, hidden, deleted, blocked]
    Thread:
      type: object
      description: A thread has the `id`, `state` and `author` of its opening post.
      required:
        [id, forumId, title, excerpt, state, author, replyCount, locked, isFollowed, unreadCount, createdAt, lastPostAt]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        forumId: {type: string}
        title: {type: string, description: A placeholder such as "Hidden thread" unless `state` is `visible`}
        excerpt: {type: string, description: The start of the opening post}
        state: {$ref: '#/components/schemas/PostState'}
        author: {$ref: '#/components/schemas/Member'}
        replyCount: {type: integer}
        locked: {type: boolean}
        isFollowed: {type: boolean}
        unreadCount: {type: integer, description: 0 unless the thread is followed}
        createdAt: {type: string, format: date-time}
        lastPostAt: {type: string, format: date-time}
    ThreadPage:
      type: object
      required: [items, cursor, hasMore]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Thread'}}
        cursor: {type: string}
        hasMore: {type: boolean}
    Image:
      type: object
      required: [key, width, height]
      properties:
        key: {type: string}
        width: {type: integer}
        height: {type: integer}
    Post:
      type: object
      required: [id, threadId, forumId, position, revision, state, author, body, image, createdAt, editedAt]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        threadId: {$ref: '#/components/schemas/Uuid'}
        forumId: {type: string}
        position: {type: integer, description: The index in its thread; the opening post is 1}
        revision:
          {type: integer, format: int64, description: 'Of two copies of a post, the one with the higher value is newer'}
        state: {$ref: '#/components/schemas/PostState'}
        author: {$ref: '#/components/schemas/Member'}
        body: {type: string, description: Plain text}
        image: {allOf: [{$ref: '#/components/schemas/Image'}], nullable: true}
        createdAt: {type: string, format: date-time}
        editedAt: {type: string, format: date-time, nullable: true}
    PostPage:
      type: object
      required: [items, cursor, hasMore]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Post'}}
        cursor: {type: string}
        hasMore: {type: boolean}
    ThreadTitle: {type: string, minLength: 5, maxLength: 120}
    PostBody: {type: string, minLength: 1, maxLength: 5000}
    ThreadRequest:
      type: object
      required: [id, title, body]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        title: {$ref: '#/components/schemas/ThreadTitle'}
        body: {$ref: '#/components/schemas/PostBody'}
        imageKey: {type: string, maxLength: 200, nullable: true, description: The `key` from `POST /uploads`}
    PostRequest:
      type: object
      required: [id, body]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        body: {$ref: '#/components/schemas/PostBody'}
        imageKey: {type: string, maxLength: 200, nullable: true, description: The `key` from `POST /uploads`}
    PostUpdate:
      type: object
      description: On an opening post, `title` renames the thread.
      required: [body, imageKey]
      properties:
        title: {$ref: '#/components/schemas/ThreadTitle'}
        body: {$ref: '#/components/schemas/PostBody'}
        imageKey:
          {type: string, maxLength: 200, nullable: true, description: The image to keep or attach; null removes it}
    ReadMarker:
      type: object
      required: [position]
      properties:
        position: {type: integer, minimum: 1, maximum: 1000000000}
    ReportReason: {type: string, enum: [spam, abuse, patientData, other]}
    ReportRequest:
      type: object
      required: [reason]
      properties:
        reason: {$ref: '#/components/schemas/ReportReason'}
    Event:
      type: object
      description: |
        Every event but `ready` has `threadId`; `postCreated` and `postChanged` also have `post`. `threadChanged` means
        locked or unlocked. `followChanged` goes to one user, when they follow, unfollow or read a thread on any device,
        and when a thread that they follow gets a reply.
      required: [type]
      properties:
        type: {type: string, enum: [ready, postCreated, postChanged, threadChanged, followChanged]}
        threadId: {$ref: '#/components/schemas/Uuid'}
        post: {$ref: '#/components/schemas/Post'}

    Specialty:
      type: string
      enum:
        [
          comprehensive,
          optometry,
          cataract,
          cornea,
          glaucoma,
          retina,
          uveitis,
          neuro,
          pediatrics,
          oculoplastics,
          oncology,
          contactLenses,
          lowVision,
        ]
    DirectoryEntryRequest:
      type: object
      required: [name, specialty, region, contactUrl]
      properties:
        name: {type: string, minLength: 2, maxLength: 100}
        specialty: {$ref: '#/components/schemas/Specialty'}
        region: {type: string, minLength: 2, maxLength: 100}
        contactUrl:
          {
            type: string,
            minLength: 1,
            maxLength: 300,
            description: 'An `https`, `mailto` or `tel` URL. A bare site, email or phone number is converted to one.',
          }
    DirectoryEntry:
      type: object
      required: [id, name, specialty, region, contactUrl, state, editorNote, version, updatedAt]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        name: {type: string}
        specialty: {$ref: '#/components/schemas/Specialty'}
        region: {type: string}
        contactUrl: {type: string}
        state: {type: string, enum: [pending, listed, removed]}
        editorNote: {type: string, description: Why the entry was removed; otherwise empty}
        version: {type: integer}
        updatedAt: {type: string, format: date-time}
    DirectoryPage:
      type: object
      required: [items, cursor, hasMore]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/DirectoryEntry'}}
        cursor: {type: string}
        hasMore: {type: boolean}
    DirectoryEntryList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/DirectoryEntry'}}
    DirectoryDecision:
      type: object
      required: [state, version]
      properties:
        state: {type: string, enum: [listed, removed]}
        version: {$ref: '#/components/schemas/Version'}
        note: {$ref: '#/components/schemas/EditorNote'}
    EditorNote: {type: string, maxLength: 1000, x-go-type-skip-optional-pointer: true}

    FeedCategory: {type: string, enum: [journal, news]}
    Feed:
      type: object
      required: [id, title, category, isStale, lastSuccessAt]
      properties:
        id: {type: string}
        title: {type: string}
        category: {$ref: '#/components/schemas/FeedCategory'}
        isStale: {type: boolean, description: The last three fetches failed}
        lastSuccessAt: {type: string, format: date-time, nullable: true}
    FeedList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Feed'}}
    FeedItem:
      type: object
      required: [feedId, guid, title, link, publishedAt]
      properties:
        feedId: {type: string}
        guid: {type: string, description: Unique in its feed}
        title: {type: string, description: Plain text}
        link: {type: string, description: An `http` or `https` URL}
        publishedAt: {type: string, format: date-time, description: The time of the first fetch if the feed gives none}
    FeedItemList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/FeedItem'}}
    FeedRequest:
      type: object
      required: [title, url, category, active]
      properties:
        title: {type: string, minLength: 2, maxLength: 100}
        url: {type: string, minLength: 1, maxLength: 500}
        category: {$ref: '#/components/schemas/FeedCategory'}
        active: {type: boolean}
    FeedStatus:
      type: object
      required: [id, title, url, category, active, isStale, failureCount, lastError, lastSuccessAt]
      properties:
        id: {type: string}
        title: {type: string}
        url: {type: string}
        category: {$ref: '#/components/schemas/FeedCategory'}
        active: {type: boolean}
        isStale: {type: boolean}
        failureCount: {type: integer, description: Failures since the last success}
        lastError: {type: string, description: Empty after a success}
        lastSuccessAt: {type: string, format: date-time, nullable: true}
    FeedStatusList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/FeedStatus'}}

    Report:
      type: object
      required: [reason, reporter, createdAt]
      properties:
        reason: {$ref: '#/components/schemas/ReportReason'}
        reporter: {$ref: '#/components/schemas/Member'}
        createdAt: {type: string, format: date-time}
    ReportedPost:
      type: object
      description: Here `post` has its text and image even when it is hidden.
      required: [post, state, threadTitle, isThreadLocked, isAuthorSuspended, previousPost, reports]
      properties:
        post: {$ref: '#/components/schemas/Post'}
        state: {type: string, enum: [reported, hidden], description: A `reported` post is still visible}
        threadTitle: {type: string}
        isThreadLocked: {type: boolean}
        isAuthorSuspended: {type: boolean}
        previousPost: {allOf: [{$ref: '#/components/schemas/Post'}], nullable: true}
        reports: {type: array, items: {$ref: '#/components/schemas/Report'}}
    ReportedPostList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ReportedPost'}}
    Ruling:
      type: object
      required: [decision]
      properties:
        decision: {type: string, enum: [uphold, dismiss]}

    AuditAction:
      type: string
      enum:
        [
          upholdReports,
          dismissReports,
          lockThread,
          unlockThread,
          suspendMember,
          reinstateMember,
          listDirectoryEntry,
          removeDirectoryEntry,
          createFeed,
          updateFeed,
          acceptContribution,
          rejectContribution,
          readFeedback,
          publishItem,
          withdrawItem,
          reviewItem,
          restoreItem,
          uploadImage,
          uploadRecording,
          addMediaItem,
          removeMediaItem,
          publishRuleTable,
        ]
    AuditEntry:
      type: object
      required: [id, editor, action, targetId, targetName, createdAt]
      properties:
        id: {type: integer, format: int64}
        editor: {$ref: '#/components/schemas/Member'}
        action: {$ref: '#/components/schemas/AuditAction'}
        targetId: {type: string}
        targetName: {type: string, description: The present name of the target; empty if it has none or was deleted}
        createdAt: {type: string, format: date-time}
    AuditPage:
      type: object
      required: [items, cursor, hasMore]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/AuditEntry'}}
        cursor: {type: string}
        hasMore: {type: boolean}

    ItemTitle: {type: string, minLength: 1, maxLength: 120}
    ItemSummary: {type: string, minLength: 1, maxLength: 300}
    ItemBody: {type: string, maxLength: 50000}
    ContributionRequest:
      type: object
      description: |
        An edit has `itemId` and `baseVersion`, the version that the user edited; without `summary` it keeps that
        version's. A new item has `kind` and `summary`.
      required: [id, title, bodyMd]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        itemId: {$ref: '#/components/schemas/Slug'}
        baseVersion: {$ref: '#/components/schemas/Version'}
        kind: {$ref: '#/components/schemas/ContentKind'}
        summary: {$ref: '#/components/schemas/ItemSummary'}
        title: {$ref: '#/components/schemas/ItemTitle'}
        bodyMd: {$ref: '#/components/schemas/ItemBody'}
        comment:
          {type: string, maxLength: 1000, description: The reason or source, x-go-type-skip-optional-pointer: true}
    Contribution:
      type: object
      required: [id, author, itemId, baseVersion, kind, title, summary, bodyMd, comment, state, editorNote, createdAt]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        author: {$ref: '#/components/schemas/Member'}
        itemId: {type: string, nullable: true, description: Null for a new item until it is accepted}
        baseVersion: {type: integer, description: 0 for a new item}
        kind: {$ref: '#/components/schemas/ContentKind'}
        title: {type: string}
        summary: {type: string}
        bodyMd: {type: string}
        comment: {type: string}
        state: {type: string, enum: [submitted, accepted, rejected]}
        editorNote: {type: string}
        createdAt: {type: string, format: date-time}
    ContributionPage:
      type: object
      required: [items, cursor, hasMore]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Contribution'}}
        cursor: {type: string}
        hasMore: {type: boolean}
    ContributionList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Contribution'}}
    ItemText:
      type: object
      required: [title, summary, bodyMd]
      properties:
        title: {type: string}
        summary: {type: string}
        bodyMd: {type: string}
    ContributionReview:
      type: object
      required: [contribution, base, current, isWithdrawn, isOutdated]
      properties:
        contribution: {$ref: '#/components/schemas/Contribution'}
        base:
          {
            allOf: [{$ref: '#/components/schemas/ItemText'}],
            nullable: true,
            description: 'The text that the user edited, if the server has it',
          }
        current: {allOf: [{$ref: '#/components/schemas/ContentItem'}], nullable: true, description: Null for a new item}
        isWithdrawn: {type: boolean}
        isOutdated: {type: boolean, description: 'The item was withdrawn, or its text is no longer `base`'}
    Acceptance:
      type: object
      description: A new item takes `itemId`, or an identifier made from its title.
      properties:
        note: {$ref: '#/components/schemas/EditorNote'}
        itemId: {$ref: '#/components/schemas/Slug'}
        draft: {$ref: '#/components/schemas/ItemDraft'}
    Rejection:
      type: object
      required: [note]
      properties:
        note: {type: string, minLength: 1, maxLength: 1000}
    FeedbackMessage:
      type: object
      required: [id, author, text, appVersion, isRead, createdAt]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        author:
          {
            allOf: [{$ref: '#/components/schemas/Member'}],
            nullable: true,
            description: Null if the sender was signed out,
          }
        text: {type: string}
        appVersion: {type: string}
        isRead: {type: boolean}
        createdAt: {type: string, format: date-time}
    FeedbackPage:
      type: object
      required: [items, cursor, hasMore]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/FeedbackMessage'}}
        cursor: {type: string}
        hasMore: {type: boolean}
    QueueCounts:
      type: object
      required: [contributions, unreadFeedback, reportedPosts, directoryEntries, staleFeeds]
      properties:
        contributions: {type: integer}
        unreadFeedback: {type: integer}
        reportedPosts: {type: integer}
        directoryEntries: {type: integer}
        staleFeeds: {type: integer}

    ItemDraft:
      type: object
      required: [baseVersion, kind, title, summary, aliases, tags, bodyMd, details]
      properties:
        baseVersion:
          {type: integer, minimum: 0, maximum: 1000000, description: The version that was edited; 0 for a new item}
        kind: {$ref: '#/components/schemas/ContentKind'}
        title: {$ref: '#/components/schemas/ItemTitle'}
        summary: {$ref: '#/components/schemas/ItemSummary'}
        aliases: {type: array, maxItems: 50, items: {type: string, minLength: 1, maxLength: 120}}
        tags: {type: array, maxItems: 50, items: {type: string, minLength: 1, maxLength: 60}}
        bodyMd: {$ref: '#/components/schemas/ItemBody'}
        details: {$ref: '#/components/schemas/JsonObject'}
    EditableItem:
      type: object
      required: [item, isWithdrawn]
      properties:
        item: {$ref: '#/components/schemas/ContentItem'}
        isWithdrawn: {type: boolean}
    ContentItemList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ContentItem'}}
    Withdrawal:
      type: object
      required: [baseVersion]
      properties:
        baseVersion: {$ref: '#/components/schemas/Version'}
    ClinicalReview:
      type: object
      required: [baseVersion, reviewedBy, reviewedAt]
      properties:
        baseVersion: {$ref: '#/components/schemas/Version'}
        reviewedBy: {type: string, minLength: 2, maxLength: 100}
        reviewedAt: {type: string, format: date}
    Restoration:
      type: object
      required: [baseVersion, version]
      properties:
        baseVersion: {$ref: '#/components/schemas/Version'}
        version: {$ref: '#/components/schemas/Version'}
    ItemVersion:
      type: object
      required: [item, editor, isWithdrawn]
      properties:
        item: {$ref: '#/components/schemas/ContentItem'}
        editor:
          {allOf: [{$ref: '#/components/schemas/Member'}], nullable: true, description: Null for a bundled version}
        isWithdrawn: {type: boolean}
    ItemVersionList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ItemVersion'}}
    ContentImage:
      type: object
      required: [key, thumbnailKey, width, height]
      properties:
        key: {type: string}
        thumbnailKey: {type: string}
        width: {type: integer}
        height: {type: integer}
    Recording:
      type: object
      required: [remoteKey, bytes]
      properties:
        remoteKey: {type: string}
        bytes: {type: integer, format: int64}
    MediaItemRequest:
      type: object
      required: [id, kind, title, summary, durationSec, remoteKey, transcript]
      properties:
        id: {$ref: '#/components/schemas/Uuid'}
        kind: {$ref: '#/components/schemas/MediaKind'}
        title: {$ref: '#/components/schemas/ItemTitle'}
        summary: {$ref: '#/components/schemas/ItemSummary'}
        durationSec: {type: integer, minimum: 1, maximum: 86400}
        remoteKey: {$ref: '#/components/schemas/FileKey'}
        thumbnailKey: {$ref: '#/components/schemas/FileKey'}
        transcript: {type: array, maxItems: 5000, items: {$ref: '#/components/schemas/TranscriptCue'}}
    RuleTableText:
      type: string
      minLength: 1
      maxLength: 200000
      description: |
        The rule table, or a whole definition with a `ruleTable` key, as JSON text. A byte order mark, comments, trailing
        commas, a Markdown code fence and the quotation marks of a phone keyboard are accepted. A repeated key is not.
    RuleTableCheckRequest:
      type: object
      required: [text]
      properties:
        text: {$ref: '#/components/schemas/RuleTableText'}
    RuleTableRequest:
      type: object
      required: [baseVersion, text]
      properties:
        baseVersion: {$ref: '#/components/schemas/Version'}
        text: {$ref: '#/components/schemas/RuleTableText'}
        sourceNote:
          {
            type: string,
            maxLength: 2000,
            description: Replaces the source note unless empty,
            x-go-type-skip-optional-pointer: true,
          }
    RuleTableChange:
      type: object
      required: [field, before, after]
      properties:
        field: {type: string, description: A dotted path in the table}
        before: {type: string, nullable: true, description: JSON text; null if the field is new}
        after: {type: string, nullable: true, description: JSON text; null if the field is removed}
    RuleTableCheck:
      type: object
      required: [baseVersion, ruleTable, changes]
      properties:
        baseVersion: {type: integer, description: The published version}
        ruleTable: {$ref: '#/components/schemas/JsonObject'}
        changes: {type: array, items: {$ref: '#/components/schemas/RuleTableChange'}}
