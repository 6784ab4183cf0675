openapi: 3.0.3
info:
  title: Storypole API
  version: 1.0.0
  description: |
    Accounts, entitlements, sync and voice clips.

    - Bodies are camelCase JSON. Unknown request properties are ignored.
    - Every failure has the body `{code, message}`. `ErrorCode` maps each code to its status.
    - Any route can answer 429 `rate_limited` (with `Retry-After`), 500 `internal_error` and
      503 `service_unavailable`. A route with a body can answer 400 `invalid_request` and
      413 `body_too_large`. A route with `bearerAuth` can answer 401 `unauthorized`.
    - Body limits: 8 MiB for a push, 10 MiB for a clip, 256 KiB for everything else.
    - Text length is counted in Unicode code points.
    - The session token never changes. A session ends on logout, or after 180 days without use.
security:
  - bearerAuth: []
paths:
  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account and a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201': { $ref: '#/components/responses/SessionCreated' }
        default:
          description: 400 `invalid_email` or `invalid_password`; 409 `email_taken`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
  /auth/login:
    post:
      operationId: logIn
      summary: Create a session from a password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LogInRequest' }
      responses:
        '200': { $ref: '#/components/responses/SessionCreated' }
        default:
          description: >-
            400 `invalid_email` or `invalid_password`; 401 `invalid_credentials`, the same for an
            unknown email, a wrong password and an account without a password.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
  /auth/logout:
    post:
      operationId: logOut
      summary: Revoke this session and close its sockets
      responses:
        '204': { description: Revoked. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/magic:
    post:
      operationId: requestMagicLink
      summary: Email a sign-in link
      description: >-
        Mails `<PUBLIC_URL>/auth/magic?token=<token>`, whether or not the email has an account.
        The token is random, single use, and expires in 15 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MagicLinkRequest' }
      responses:
        '204': { description: The mail server accepted the message. }
        default:
          description: 400 `invalid_email`; 503 `mail_unavailable`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
    get:
      operationId: getMagicLinkPage
      summary: The page that a sign-in link opens
      description: >-
        Consumes nothing, because mail scanners follow links. Opens
        `storypole://magic?token=<token>`.
      security: []
      parameters:
        - { name: token, in: query, required: true, schema: { type: string } }
      responses:
        '200': { $ref: '#/components/responses/Page' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/magic/verify:
    post:
      operationId: verifyMagicLink
      summary: Consume a sign-in link and create a session
      description: |
        Creates the account, without a password, if the email has none.

        Anyone can sign up with another person's email. So the first proof of an email revokes the
        account's other sessions and clears its password. If the request carries a bearer token of
        that same account, that session and the password are kept. Any other token is ignored.
      security:
        - {}
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyMagicLinkRequest' }
      responses:
        '200': { $ref: '#/components/responses/SessionCreated' }
        default:
          description: 400 `magic_link_invalid`; 410 `magic_link_expired` or `magic_link_used`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
  /account:
    get:
      operationId: getAccount
      summary: Read the signed-in user
      responses:
        '200': { $ref: '#/components/responses/CurrentUser' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAccount
      summary: Delete the account
      description: >-
        Removes every row, session and clip, and closes the account's sockets. It does not cancel a
        store subscription; a new account can restore that purchase.
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /account/preferences:
    put:
      operationId: updatePreferences
      summary: Set the unit system and fraction precision
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Preferences' }
      responses:
        '200': { $ref: '#/components/responses/CurrentUser' }
        default: { $ref: '#/components/responses/Failure' }
  /account/password:
    put:
      operationId: setPassword
      summary: Set, change or reset the password
      description: >-
        `currentPassword` is required unless the account has no password, or this session was
        created by a magic link in the last 24 hours. Replacing a password revokes the account's
        other sessions.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SetPasswordRequest' }
      responses:
        '200': { $ref: '#/components/responses/CurrentUser' }
        default:
          description: >-
            400 `invalid_password`; 403 `current_password_required` or
            `current_password_incorrect`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
  /entitlement:
    get:
      operationId: getEntitlement
      summary: Read the entitlement as of the server's clock
      responses:
        '200': { $ref: '#/components/responses/CurrentEntitlement' }
        default: { $ref: '#/components/responses/Failure' }
  /billing/trial:
    post:
      operationId: startTrial
      summary: Start the 14-day trial
      description: Once per account. It needs no card and does not renew.
      responses:
        '200': { $ref: '#/components/responses/CurrentEntitlement' }
        default:
          description: 409 `trial_unavailable` when `isTrialAvailable` is false.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
  /billing/purchases:
    post:
      operationId: submitPurchase
      summary: Verify a new or restored store purchase
      description: |
        Idempotent. The server acknowledges Play purchases.

        | Store | Products | The purchase names its account with |
        |---|---|---|
        | `app_store` | `storypole.pro.monthly`, `storypole.pro.yearly` | `appAccountToken`: the user id |
        | `play` | `storypole.pro`, base plans `monthly` and `yearly` | `obfuscatedAccountId`: lower-case hex SHA-256 of the user id |
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PurchaseRequest' }
      responses:
        '200': { $ref: '#/components/responses/CurrentEntitlement' }
        default:
          description: >-
            Final: 422 `purchase_invalid` (forged, or for another app or product), 422
            `purchase_expired` (lapsed or refunded), 409 `purchase_owned_by_another_account`.
            Retry later: 409 `purchase_pending`, 503 `store_unavailable`, 503
            `store_not_configured`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
  /billing/notifications/app-store:
    post:
      operationId: receiveAppStoreNotification
      summary: App Store Server Notifications V2
      description: Authenticated by its signature. Duplicates and late deliveries change nothing.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [signedPayload]
              properties:
                signedPayload: { type: string }
      responses:
        '204': { description: Applied or ignored. }
        default:
          description: 400 `notification_invalid`; 503 `store_unavailable` or `store_not_configured`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
  /billing/notifications/play:
    post:
      operationId: receivePlayNotification
      summary: Play real-time developer notifications, pushed by Pub/Sub
      description: >-
        Authenticated by Google's OIDC token in the `Authorization` header. The subscription is
        always fetched again from Play.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [message]
              properties:
                message:
                  type: object
                  required: [data]
                  properties:
                    data: { type: string, format: byte }
                    messageId: { type: string }
      responses:
        '204': { description: Applied or ignored. }
        default:
          description: >-
            400 `notification_invalid`; 401 `unauthorized`; 503 `store_unavailable` or
            `store_not_configured`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
  /sync/push:
    post:
      operationId: pushMutations
      summary: Apply outbox entries
      description: |
        One transaction. A bad mutation gets its own 4xx result, changes nothing, and never fails
        the batch. The tier is never checked. Mutations apply in order:

        1. Every row write takes `version` = max(the user's last version + 1, now in µs).
        2. A `mutationId` that was already applied changes no content, but its row gets a new version.
        3. NUL and lone surrogates in any string become U+FFFD. `updatedAt` is clamped to the
           server's time. An absent row is inserted.
        4. For each field named in `baseValues` (every field when it is null): skip it if stored
           equals incoming; apply it if stored equals the base value; otherwise the later `updatedAt`
           wins, a tie goes to the incoming value, and the loser goes to one `overwritten` conflict
           per mutation. JSON is compared structurally.
        5. `date, startAt, endAt, minutes, breakMinutes, running` merge as one field, and so do
           `inputs, results, unitsAtSave`. A member missing from `baseValues` takes its incoming
           value as its base.
        6. `deletedAt` and `createdAt` merge like other fields but are never written to a conflict.
           Rows of `conflicts` never cause conflicts.
        7. If the result is deleted, the fields in which it differs from what the deleting device
           saw (the stored row if that was already deleted, otherwise the payload) go to one
           `deleted` conflict.
        8. The row keeps the later `updatedAt`, and gets a new version even if the mutation lost.
           That version is higher than those of its conflicts.

        After the last mutation, of the live running timers ordered by `startAt` and then `id`, each
        but the last is stopped at the next one's `startAt`, with `updatedAt` unchanged. Its
        `minutes` is the elapsed time rounded to the nearest minute, less `breakMinutes`, at least
        0; after more than 24 hours it is 0.

        The resulting `headVersion` is logged, and the account's sockets are notified.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: One result per mutation, in request order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        default:
          description: >-
            Nothing was applied. 409 `unknown_sync_version`; 413 (halve the batch) `body_too_large`,
            or `too_many_mutations` for more than 500, or for mutations that together read and
            write more than 32 MiB of `inputs`, `results` and `losingValues`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
  /sync/pull:
    get:
      operationId: pullRows
      summary: Read rows written after a cursor
      description: >-
        One snapshot of all tables, in version order, with deleted rows. A page ends at `limit`
        rows or at about 4 MiB, and holds at least one row if any is left.
      parameters:
        - name: since
          in: query
          description: The `cursor` of the previous page. A first pull omits it or sends 0.
          schema: { $ref: '#/components/schemas/Version' }
        - name: lastHeadVersion
          in: query
          description: The last `headVersion` received from a push or a pull; 0 or omitted if none.
          schema: { $ref: '#/components/schemas/Version' }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 5000, default: 2000 }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResponse' }
        default:
          description: 400 `invalid_request`; 409 `unknown_sync_version`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
  /sync/events:
    get:
      operationId: streamSyncEvents
      summary: WebSocket that says when to pull
      description: |
        The client's first message, within 10 s, is a `SocketAuthentication`. The server sends a
        `SyncEvent` as soon as it accepts the token, and again after each push to the account by
        any device; events may be coalesced. It pings every 30 s.

        Close codes: 4401 when the token is missing or refused, the session is revoked or the
        account is deleted; 1001 on shutdown; 1013 when the token does not arrive in time or the
        server cannot check it. Reconnect with backoff after anything but 4401.
      security: []
      responses:
        '101': { description: Upgraded. }
        default: { $ref: '#/components/responses/Failure' }
  /audio:
    get:
      operationId: listAudio
      summary: List the voice clips that the server holds
      description: >-
        A device uploads each referenced clip that it has and this list lacks. So a clip that the
        server lost in a restore returns, whether or not the device got a 409.
      responses:
        '200':
          description: The account's clips that can be downloaded.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AudioList' }
        default: { $ref: '#/components/responses/Failure' }
  /audio/{id}:
    parameters:
      - name: id
        in: path
        required: true
        description: The `audioId` of a segment. Each account has its own ids.
        schema: { $ref: '#/components/schemas/Uuid' }
    put:
      operationId: uploadAudio
      summary: Store a voice clip
      description: >-
        Idempotent, and may precede the row that references the clip. The format is read from the
        content: MP4 (`ftyp` at byte 4) or WebM (starts with `1A 45 DF A3`). A clip is removed once
        no row, deleted row or conflict has referenced it for 30 days.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary, description: At most 10 MiB. }
      responses:
        '204': { description: Stored durably. }
        default:
          description: >-
            400 `invalid_request`; 413 `audio_too_large`, or `audio_quota_exceeded` past 1 GiB per
            account; 415 `audio_type_unsupported`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
    get:
      operationId: downloadAudio
      summary: Read a voice clip
      responses:
        '200':
          description: The bytes that were uploaded.
          content:
            audio/mp4:
              schema: { type: string, format: binary }
            audio/webm:
              schema: { type: string, format: binary }
        default:
          description: 404 `not_found`, also for a clip of another account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
  /healthz:
    get:
      operationId: getHealth
      summary: Report whether the server can serve requests
      security: []
      responses:
        '200':
          description: PostgreSQL answers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Failure' }
  /terms:
    get:
      operationId: getTermsPage
      summary: Terms of use
      security: []
      responses:
        '200': { $ref: '#/components/responses/Page' }
  /privacy:
    get:
      operationId: getPrivacyPage
      summary: Privacy policy
      security: []
      responses:
        '200': { $ref: '#/components/responses/Page' }
  /delete-account:
    get:
      operationId: getDeleteAccountPage
      summary: How to delete an account
      security: []
      responses:
        '200': { $ref: '#/components/responses/Page' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  responses:
    Failure:
      description: See `ErrorCode`.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Page:
      description: An HTML page.
      content:
        text/html:
          schema: { type: string }
    SessionCreated:
      description: The new session.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Session' }
    CurrentUser:
      description: The signed-in user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/User' }
    CurrentEntitlement:
      description: The signed-in user's entitlement.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Entitlement' }
  schemas:
    ErrorCode:
      type: string
      description: |
        | Status | Codes |
        |---|---|
        | 400 | `invalid_request`, `invalid_email`, `invalid_password`, `magic_link_invalid`, `notification_invalid`, `invalid_mutation`, `unknown_table` |
        | 401 | `unauthorized`, `invalid_credentials` |
        | 403 | `current_password_required`, `current_password_incorrect` |
        | 404 | `not_found` |
        | 409 | `email_taken`, `trial_unavailable`, `purchase_pending`, `purchase_owned_by_another_account`, `unknown_sync_version` |
        | 410 | `magic_link_expired`, `magic_link_used` |
        | 413 | `body_too_large`, `too_many_mutations`, `row_too_large`, `audio_too_large`, `audio_quota_exceeded` |
        | 415 | `audio_type_unsupported` |
        | 422 | `invalid_row`, `purchase_invalid`, `purchase_expired` |
        | 429 | `rate_limited` |
        | 500 | `internal_error` |
        | 503 | `service_unavailable`, `mail_unavailable`, `store_unavailable`, `store_not_configured` |
      enum:
        - invalid_request
        - invalid_email
        - invalid_password
        - magic_link_invalid
        - notification_invalid
        - invalid_mutation
        - unknown_table
        - unauthorized
        - invalid_credentials
        - current_password_required
        - current_password_incorrect
        - not_found
        - email_taken
        - trial_unavailable
        - purchase_pending
        - purchase_owned_by_another_account
        - unknown_sync_version
        - magic_link_expired
        - magic_link_used
        - body_too_large
        - too_many_mutations
        - row_too_large
        - audio_too_large
        - audio_quota_exceeded
        - audio_type_unsupported
        - invalid_row
        - purchase_invalid
        - purchase_expired
        - rate_limited
        - internal_error
        - service_unavailable
        - mail_unavailable
        - store_unavailable
        - store_not_configured
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical English that names the cause. }
    Uuid:
      type: string
      description: Lower case, with hyphens.
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$'
    Timestamp:
      type: string
      description: Exactly the form of JavaScript's `toISOString`, in the years 0001 to 9999.
      pattern: '^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$'
      example: '2027-01-11T07:30:00.000Z'
    NullableTimestamp:
      type: string
      nullable: true
      description: A `Timestamp` or null.
      pattern: '^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$'
    NullableUuid:
      type: string
      nullable: true
      description: A `Uuid` or null.
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$'
    Version:
      type: integer
      format: int64
      minimum: 0
      description: Issued by the server, about the time in µs; a JavaScript number holds it exactly.
    Email:
      type: string
      description: Trimmed and lower-cased by the server; then a bare address of at most 254 bytes.
    Password:
      type: string
      description: At least 8 characters and at most 72 bytes of UTF-8.
    Units:
      type: string
      enum: [metric, imperial]
    FractionDenominator:
      type: integer
      enum: [2, 4, 8, 16]
    Preferences:
      type: object
      required: [units, fractionDenominator]
      properties:
        units: { $ref: '#/components/schemas/Units' }
        fractionDenominator: { $ref: '#/components/schemas/FractionDenominator' }
    User:
      type: object
      required: [id, email, units, fractionDenominator, hasPassword, isEmailVerified, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        email: { type: string }
        units: { $ref: '#/components/schemas/Units' }
        fractionDenominator: { $ref: '#/components/schemas/FractionDenominator' }
        hasPassword: { type: boolean }
        isEmailVerified: { type: boolean, description: True once a magic link has been used. }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    SignUpRequest:
      type: object
      description: The preferences default to `metric` and 16.
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
        units: { $ref: '#/components/schemas/Units' }
        fractionDenominator: { $ref: '#/components/schemas/FractionDenominator' }
    LogInRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
    MagicLinkRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    VerifyMagicLinkRequest:
      type: object
      description: The preferences are used only if the link creates the account.
      required: [token]
      properties:
        token: { type: string }
        units: { $ref: '#/components/schemas/Units' }
        fractionDenominator: { $ref: '#/components/schemas/FractionDenominator' }
    SetPasswordRequest:
      type: object
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/Password' }
        currentPassword: { type: string }
    Store:
      type: string
      enum: [app_store, play]
    Tier:
      type: string
      enum: [free, trial, pro]
    Plan:
      type: string
      enum: [monthly, yearly, none]
    EntitlementStatus:
      type: string
      enum: [active, past_due, canceled, expired]
    Entitlement:
      type: object
      description: |
        `tier` alone decides access; the other fields explain it.

        | Situation | tier | plan | status | store |
        |---|---|---|---|---|
        | New account | free | none | active | null |
        | In the 14-day trial | trial | none | active | null |
        | Trial over | free | none | expired | null |
        | Subscribed | pro | the plan | active | the store |
        | In a store's introductory free period | trial | the plan | active | the store |
        | Renewal turned off, until `periodEndsAt` | pro | the plan | canceled | the store |
        | Payment failed, in the grace period | pro | the plan | past_due | the store |
        | Payment failed, no grace left | free | the plan | past_due | the store |
        | Lapsed or refunded | free | none | expired | null |
      required:
        [userId, tier, plan, status, trialEndsAt, periodEndsAt, isTrialAvailable, store, checkedAt]
      properties:
        userId: { $ref: '#/components/schemas/Uuid' }
        tier: { $ref: '#/components/schemas/Tier' }
        plan: { $ref: '#/components/schemas/Plan' }
        status: { $ref: '#/components/schemas/EntitlementStatus' }
        trialEndsAt: { $ref: '#/components/schemas/NullableTimestamp' }
        periodEndsAt: { $ref: '#/components/schemas/NullableTimestamp' }
        isTrialAvailable:
          type: boolean
          description: True until the account starts the trial or has had a subscription.
        store:
          type: string
          nullable: true
          enum: [app_store, play, null]
          description: The store that bills the account.
          x-go-type: Store
        checkedAt: { $ref: '#/components/schemas/Timestamp' }
    PurchaseRequest:
      type: object
      required: [store, token]
      properties:
        store: { $ref: '#/components/schemas/Store' }
        token:
          type: string
          minLength: 1
          description: StoreKit's `jwsRepresentation`, or Play's `purchaseToken`.
    SyncTable:
      type: string
      enum: [clients, jobs, calculations, time_entries, conflicts]
    JsonObject:
      type: object
      additionalProperties: true
    ClientRow:
      type: object
      required: [id, name, phone, email, updatedAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string, minLength: 1, maxLength: 80 }
        phone: { type: string, nullable: true, maxLength: 100 }
        email: { type: string, nullable: true, maxLength: 254 }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/NullableTimestamp' }
    JobStatus:
      type: string
      enum: [quoted, active, done, archived]
    JobRow:
      type: object
      required: [id, clientId, name, siteAddress, status, notes, updatedAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        clientId: { $ref: '#/components/schemas/NullableUuid' }
        name: { type: string, minLength: 1, maxLength: 80 }
        siteAddress: { type: string, nullable: true, maxLength: 500 }
        status: { $ref: '#/components/schemas/JobStatus' }
        notes: { type: string, maxLength: 10000 }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/NullableTimestamp' }
    CalculationRow:
      type: object
      description: >-
        `inputs` and `results` are opaque: at most 1 MiB of JSON each, nested at most 64 deep, with
        key order not preserved. The server reads only each `audioId` in `inputs`, at any depth: the
        `Uuid` of a voice clip.
      required: [id, jobId, kind, title, inputs, results, unitsAtSave, createdAt, updatedAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        jobId: { $ref: '#/components/schemas/NullableUuid' }
        kind:
          type: string
          minLength: 1
          maxLength: 40
          description: Open, so that the kinds of a newer app sync untouched.
        title: { type: string, maxLength: 200 }
        inputs: { $ref: '#/components/schemas/JsonObject' }
        results: { $ref: '#/components/schemas/JsonObject' }
        unitsAtSave: { $ref: '#/components/schemas/Units' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/NullableTimestamp' }
    TimeEntryRow:
      type: object
      description: >-
        A running entry has a `startAt` and no `endAt`. `endAt` is not before `startAt`. An entry
        longer than 24 hours is valid, and carries `minutes` 0.
      required:
        [id, jobId, date, startAt, endAt, minutes, breakMinutes, task, running, updatedAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        jobId: { $ref: '#/components/schemas/Uuid' }
        date: { type: string, pattern: '^\d{4}-\d{2}-\d{2}$', description: A calendar date. }
        startAt: { $ref: '#/components/schemas/NullableTimestamp' }
        endAt: { $ref: '#/components/schemas/NullableTimestamp' }
        minutes: { type: integer, minimum: 0, maximum: 1440 }
        breakMinutes: { type: integer, minimum: 0, maximum: 1440 }
        task: { type: string, maxLength: 200 }
        running: { type: boolean }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/NullableTimestamp' }
    ConflictRow:
      type: object
      description: >-
        Values that a merge replaced or hid. Dismiss is a soft delete of this row. Restore is an
        ordinary edit that saves `losingValues` onto the row, then a Dismiss.
        `jobId` is the row's own id for a job, its `jobId` for a calculation or time entry, and null
        for a client.
      required: [id, table, rowId, jobId, reason, losingValues, updatedAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        table: { type: string, enum: [clients, jobs, calculations, time_entries] }
        rowId: { $ref: '#/components/schemas/Uuid' }
        jobId: { $ref: '#/components/schemas/NullableUuid' }
        reason:
          type: string
          enum: [overwritten, deleted]
          description: >-
            `overwritten`: the values lost to a later edit. `deleted`: the row was deleted by a
            device that never saw them.
        losingValues:
          type: object
          additionalProperties: true
          description: >-
            Field name to value, with every member of a merged group. At most 3 MiB of JSON.
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/NullableTimestamp' }
    SyncRow:
      anyOf:
        - $ref: '#/components/schemas/ClientRow'
        - $ref: '#/components/schemas/JobRow'
        - $ref: '#/components/schemas/CalculationRow'
        - $ref: '#/components/schemas/TimeEntryRow'
        - $ref: '#/components/schemas/ConflictRow'
    Mutation:
      type: object
      # Decoded one at a time, so that a malformed mutation cannot fail its batch.
      x-go-type: json.RawMessage
      description: >-
        `payload` is the whole row, also for a delete, whose `deletedAt` must be set; its `id` equals
        `rowId`, and a nullable field that is missing counts as null.
      required: [mutationId, table, rowId, op, payload, baseValues]
      properties:
        mutationId: { $ref: '#/components/schemas/Uuid' }
        table: { $ref: '#/components/schemas/SyncTable' }
        rowId: { $ref: '#/components/schemas/Uuid' }
        op: { type: string, enum: [upsert, delete] }
        payload: { $ref: '#/components/schemas/SyncRow' }
        baseValues:
          type: object
          nullable: true
          additionalProperties: true
          description: >-
            Each changed field's value in the device's database before the edit; null for a new row
            and after `unknown_sync_version`. If the editor never saw that value, the device pushes
            it as a row of `conflicts` itself. `id`, `updatedAt` and unknown names are ignored.
    PushRequest:
      type: object
      required: [lastHeadVersion, mutations]
      properties:
        lastHeadVersion: { $ref: '#/components/schemas/Version' }
        mutations:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/Mutation' }
    MutationResult:
      type: object
      required: [mutationId, status]
      properties:
        mutationId: { type: string, description: As sent; empty if it was not a string. }
        status:
          type: integer
          description: >-
            200 when applied, merged or replayed; 400 with `invalid_mutation` (a malformed envelope,
            or a delete without `deletedAt`) or `unknown_table`; 413 with `row_too_large`; 422 with
            `invalid_row` (the payload breaks its schema, or its `id` is not `rowId`).
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Present with `code`. Names the field at fault. }
    PushResponse:
      type: object
      required: [headVersion, results]
      properties:
        headVersion: { $ref: '#/components/schemas/Version' }
        results:
          type: array
          items: { $ref: '#/components/schemas/MutationResult' }
    PulledRow:
      # Rendered by PostgreSQL and passed through without decoding.
      x-go-type: json.RawMessage
      oneOf:
        - type: object
          required: [table, row]
          properties:
            table: { type: string, enum: [clients] }
            row: { $ref: '#/components/schemas/ClientRow' }
        - type: object
          required: [table, row]
          properties:
            table: { type: string, enum: [jobs] }
            row: { $ref: '#/components/schemas/JobRow' }
        - type: object
          required: [table, row]
          properties:
            table: { type: string, enum: [calculations] }
            row: { $ref: '#/components/schemas/CalculationRow' }
        - type: object
          required: [table, row]
          properties:
            table: { type: string, enum: [time_entries] }
            row: { $ref: '#/components/schemas/TimeEntryRow' }
        - type: object
          required: [table, row]
          properties:
            table: { type: string, enum: [conflicts] }
            row: { $ref: '#/components/schemas/ConflictRow' }
    PullResponse:
      type: object
      description: >-
        `cursor` is the version of the page's last row, or `since` for an empty page. `headVersion`
        is the account's latest version, 0 before its first write. A nonzero `lastHeadVersion` that
        was never a `headVersion` of the account means that the server was restored from a backup,
        and gives `unknown_sync_version` on both push and pull.
      required: [rows, cursor, hasMore, headVersion]
      properties:
        rows:
          type: array
          items: { $ref: '#/components/schemas/PulledRow' }
        cursor: { $ref: '#/components/schemas/Version' }
        hasMore: { type: boolean }
        headVersion: { $ref: '#/components/schemas/Version' }
    SocketAuthentication:
      type: object
      required: [token]
      properties:
        token: { type: string }
    SyncEvent:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [pull] }
    AudioList:
      type: object
      required: [ids]
      properties:
        ids:
          type: array
          items: { $ref: '#/components/schemas/Uuid' }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok] }
