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
      security: []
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

components:
  securitySchemes:
    userToken: {type: http, scheme: bearer}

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

    ItemId: {type: string, maxLength: 120, pattern: '^[a-z0-9]+(-[a-z0-9]+)*$'}
    ShareLinkRequest:
      type: object
      required: [itemId]
      properties:
        itemId: {$ref: '#/components/schemas/ItemId'}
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
