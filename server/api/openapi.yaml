openapi: 3.0.3
info:
  title: Hearthwatch API
  version: 1.0.0
  description: >-
    The contract between the Hearthwatch app and its server. Errors are RFC 9457 problem details with a stable
    `code`. Any operation can answer `invalidRequest`, `rateLimited`, `unavailable` or `internal`, and an
    authenticated one `unauthenticated`; each description names its other codes. Another user's record answers
    `notFound`. An absent value is an omitted property, never null.
security:
  - session: []
paths:
  /health:
    get:
      operationId: getHealth
      tags: [operations]
      description: Answers while the process is running.
      security: []
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /ready:
    get:
      operationId: getReadiness
      tags: [operations]
      description: Answers while the database is reachable.
      security: []
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /auth/code:
    post:
      operationId: requestSignInCode
      tags: [auth]
      description: >-
        Mails a six-digit code that lasts 10 minutes and replaces any earlier one. The reply is the same
        whether or not the account exists. Codes: `invalidEmail`, `mailUnavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [auth]
      description: >-
        Exchanges a code for a session, and creates the account on first use. Codes: `invalidEmail`,
        `codeIncorrect`, `codeExpired`, `codeAttemptsExceeded`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerification' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignIn' }
        default: { $ref: '#/components/responses/Problem' }

  /session:
    delete:
      operationId: signOut
      tags: [auth]
      description: Revokes this session, and its push token with it.
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /session/app-open:
    post:
      operationId: recordAppOpen
      tags: [auth]
      description: >-
        Call when the app comes to the foreground, before reading the overview. Renews the session for 90 days
        and sets `lastOpenedAt`, which resumes a paused Watch.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AppOpen' }
        default: { $ref: '#/components/responses/Problem' }

  /session/push-token:
    put:
      operationId: setPushToken
      tags: [auth]
      description: Binds the phone's native push token to this session, and removes it from any other.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushToken' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deletePushToken
      tags: [auth]
      description: Removes this session's push token.
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /other-sessions:
    delete:
      operationId: signOutOtherSessions
      tags: [auth]
      description: Revokes every session of the user except this one.
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /overview:
    get:
      operationId: getOverview
      tags: [overview]
      description: Everything that the app shows and caches about the user, in one read.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Overview' }
        default: { $ref: '#/components/responses/Problem' }

  /account:
    patch:
      operationId: updateAccount
      tags: [account]
      description: Sets the region.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteAccount
      tags: [account]
      description: >-
        Deletes all of the user's server data, sessions and seats. It does not cancel a store subscription.
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /account/email/code:
    post:
      operationId: requestEmailChangeCode
      tags: [account]
      description: >-
        Mails a code to a new sign-in address. The reply is the same whether or not another account has that
        address. Codes: `invalidEmail`, `mailUnavailable`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /account/email/verify:
    post:
      operationId: verifyEmailChangeCode
      tags: [account]
      description: >-
        Changes the sign-in address and mails a notice to the old one. Codes: `invalidEmail`, `codeIncorrect`,
        `codeExpired`, `codeAttemptsExceeded`, `emailInUse`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerification' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }

  /account/export:
    get:
      operationId: exportAccount
      tags: [account]
      description: Everything that the server stores about the user.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountExport' }
        default: { $ref: '#/components/responses/Problem' }

  /profiles/{profileId}:
    parameters:
      - $ref: '#/components/parameters/ProfileId'
    put:
      operationId: saveProfile
      tags: [profiles]
      description: >-
        Registers or updates a profile under the id that the phone gave it; idempotent. `managed` cannot
        change. A user has one own profile: on `ownProfileExists`, adopt the id from the overview. Codes:
        `ownProfileExists`, `profileLimitReached`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileInput' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteProfile
      tags: [profiles]
      description: >-
        Deletes a profile with its emails, alerts and seat. Codes: `ownProfileHasSeat`.
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /profiles/{profileId}/emails:
    parameters:
      - $ref: '#/components/parameters/ProfileId'
    post:
      operationId: addEmail
      tags: [profiles]
      description: >-
        Adds an address, trimmed and lower-cased. The sign-in address is verified already. Codes:
        `invalidEmail`, `duplicateEmail` (on any of the user's profiles), `emailLimitReached`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AddedEmail' }
        default: { $ref: '#/components/responses/Problem' }

  /profiles/{profileId}/watch-consent:
    parameters:
      - $ref: '#/components/parameters/ProfileId'
    put:
      operationId: setWatchConsent
      tags: [watch]
      description: >-
        Gives or withdraws consent to Watch. Giving it needs a seat on an active plan; the app then runs
        `checkEmail` on screen for each address, and `sendEmailVerification` for each unverified one. Codes:
        `planRequired`, `seatRequired`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WatchConsent' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /emails/{emailId}:
    parameters:
      - $ref: '#/components/parameters/EmailId'
    delete:
      operationId: deleteEmail
      tags: [profiles]
      description: Deletes an address and its alerts. A used free check stays used.
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /emails/{emailId}/checks:
    parameters:
      - $ref: '#/components/parameters/EmailId'
    post:
      operationId: checkEmail
      tags: [breaches]
      description: >-
        Looks the address up now and stores an alert for each new breach. Without a seat on an active plan it
        consumes the address's one free check, and only if it succeeds. Codes: `freeCheckUsed`,
        `freeCheckQuotaReached` (18 in 30 days), `providerUnavailable` ("Can't tell").
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BreachCheck' }
        default: { $ref: '#/components/responses/Problem' }

  /emails/{emailId}/verification:
    parameters:
      - $ref: '#/components/parameters/EmailId'
    post:
      operationId: sendEmailVerification
      tags: [watch]
      description: >-
        Mails the address's owner a 7-day link to confirm Watch. Needs a seat on an active plan. Does nothing
        for a verified address. Codes: `planRequired`, `seatRequired`, `mailUnavailable`.
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /alerts:
    patch:
      operationId: setAlertState
      tags: [breaches]
      description: Sets the state of several alerts, all or none. To undo `handled`, set `seen`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AlertStateChange' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /alerts/{alertId}:
    parameters:
      - $ref: '#/components/parameters/AlertId'
    delete:
      operationId: deleteAlert
      tags: [breaches]
      description: Hides an alert for good. It still counts in its email's `breachCount`.
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /watch/loss-notice:
    delete:
      operationId: dismissWatchLossNotice
      tags: [watch]
      description: Removes `watchLoss` from the overview until Watch is next lost.
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /address-owner/{token}:
    parameters:
      - $ref: '#/components/parameters/Token'
    get:
      operationId: getAddressOwnerPage
      tags: [addressOwner]
      description: >-
        The web page where an address's owner confirms or stops Watch, without an account. It changes nothing.
      security: []
      responses:
        '200': { $ref: '#/components/responses/Page' }
        '404': { $ref: '#/components/responses/Page' }
        default: { $ref: '#/components/responses/Problem' }

  /address-owner/{token}/confirm:
    parameters:
      - $ref: '#/components/parameters/Token'
    post:
      operationId: confirmAddress
      tags: [addressOwner]
      description: Verifies the address, if the link is under 7 days old.
      security: []
      responses:
        '303': { $ref: '#/components/responses/PageRedirect' }
        '404': { $ref: '#/components/responses/Page' }
        default: { $ref: '#/components/responses/Problem' }

  /address-owner/{token}/stop:
    parameters:
      - $ref: '#/components/parameters/Token'
    post:
      operationId: stopWatchingAddress
      tags: [addressOwner]
      description: Stops Watch for the address. The link does not expire for this purpose.
      security: []
      responses:
        '303': { $ref: '#/components/responses/PageRedirect' }
        '404': { $ref: '#/components/responses/Page' }
        default: { $ref: '#/components/responses/Problem' }

  /subscription/purchases:
    post:
      operationId: verifyPurchase
      tags: [subscription]
      description: >-
        Verifies a new or restored purchase with its store, binds it to this account and seats the user as
        organiser; idempotent. Codes: `purchaseInvalid`, `purchasePending`, `purchaseInactive`,
        `purchaseOwnedByAnotherAccount`, `providerUnavailable`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Purchase' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Subscription' }
        default: { $ref: '#/components/responses/Problem' }

  /subscription/seats/{profileId}:
    parameters:
      - $ref: '#/components/parameters/ProfileId'
    put:
      operationId: assignSeat
      tags: [subscription]
      description: >-
        Gives one of the organiser's managed profiles a seat; idempotent. Codes: `planRequired`,
        `organiserOnly`, `noSeatAvailable`.
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: releaseSeat
      tags: [subscription]
      description: Takes the seat from one of the organiser's managed profiles, and keeps its data.
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /store-notifications/apple:
    post:
      operationId: receiveAppleNotification
      tags: [stores]
      description: App Store Server Notifications V2. Only a cue to re-read the purchase.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppleNotification' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /store-notifications/google:
    post:
      operationId: receiveGoogleNotification
      tags: [stores]
      description: >-
        Google Play real-time developer notifications, pushed by Pub/Sub. Only a cue to re-read the purchase.
      security: []
      parameters:
        - { name: token, in: query, description: A shared secret., schema: { type: string } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GoogleNotification' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /firms/search:
    post:
      operationId: searchFirms
      tags: [firms]
      description: >-
        Searches the FCA register, its warnings and Companies House by name, reference number or company
        number. A failed source shows in `sources`. It is a POST so that the text stays out of URLs. Codes:
        `invalidQuery`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FirmSearchRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FirmSearchResult' }
        default: { $ref: '#/components/responses/Problem' }

  /firms/check:
    post:
      operationId: checkFirm
      tags: [firms]
      description: >-
        Checks a firm and the contact details that the user was given. A failed source gives the verdict
        `unknown`, not an error. Codes: `invalidWebsite`, `invalidEmail`, `invalidPhone`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FirmCheckRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FirmCheckResult' }
        default: { $ref: '#/components/responses/Problem' }

  /domains/check:
    post:
      operationId: checkDomain
      tags: [firms]
      description: >-
        Checks a domain against the warning list and its registration. The domain itself is never contacted.
        Codes: `invalidWebsite`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DomainCheckRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FirmCheckResult' }
        default: { $ref: '#/components/responses/Problem' }

  /firm-warnings:
    get:
      operationId: listFirmWarnings
      tags: [firms]
      description: Recent FCA warnings, newest first.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FirmWarningList' }
        default: { $ref: '#/components/responses/Problem' }

  /household:
    get:
      operationId: getHousehold
      tags: [household]
      description: >-
        The members, keys, scores and invites that this user may see. Codes: `planRequired`.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Household' }
        default: { $ref: '#/components/responses/Problem' }

  /household/invites:
    post:
      operationId: createInvite
      tags: [household]
      description: >-
        Stores a 7-day, single-use invite. Codes: `planRequired`, `organiserOnly`, `noSeatAvailable`,
        `ownProfileRequired`, `keyVersionStale`, `inviteCodeTaken`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InviteInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invite' }
        default: { $ref: '#/components/responses/Problem' }

  /household/invites/{inviteId}:
    parameters:
      - $ref: '#/components/parameters/InviteId'
    delete:
      operationId: revokeInvite
      tags: [household]
      description: Revokes an invite and erases its sealed key.
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /household/members/{profileId}:
    parameters:
      - $ref: '#/components/parameters/ProfileId'
    delete:
      operationId: removeMember
      tags: [household]
      description: >-
        Ends a member's seat and access, and deletes their score. Codes: `organiserOnly`.
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /household/membership:
    delete:
      operationId: leaveHousehold
      tags: [household]
      description: >-
        Ends this member's seat and deletes their score. Codes: `organiserCannotLeave`.
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /household/keys:
    put:
      operationId: saveHouseholdKeys
      tags: [household]
      description: >-
        Adds envelopes of the current `keyVersion`. With `isNewKey` and the next version, creates or rotates the
        key, which replaces every envelope, revokes open invites and deletes the scores. Codes: `planRequired`, `organiserOnly`,
        `keyVersionStale`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HouseholdKeys' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /household/score-sharing:
    put:
      operationId: setScoreSharing
      tags: [household]
      description: >-
        Turns the user's own score sharing on or off. Off deletes the stored score. Codes: `planRequired`,
        `ownProfileRequired`, `adultsOnly`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ScoreSharing' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /household/score:
    put:
      operationId: saveSharedScore
      tags: [household]
      description: >-
        Stores the user's own encrypted score. Codes: `planRequired`, `scoreSharingOff`, `keyVersionStale`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SharedScoreInput' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /invites/lookup:
    post:
      operationId: lookUpInvite
      tags: [household]
      description: >-
        Returns the sealed key of an open invite, without using it. Codes: `inviteNotFound`, `inviteUsed`,
        `inviteExpired`, `inviteRevoked`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InviteLookup' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitePreview' }
        default: { $ref: '#/components/responses/Problem' }

  /invites/accept:
    post:
      operationId: acceptInvite
      tags: [household]
      description: >-
        Uses an invite: seats the user's own profile or, for a member, only replaces their public key. Codes:
        those of `lookUpInvite`, `ownProfileRequired`, `alreadyOnPlan`, `planRequired`, `noSeatAvailable`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InviteAcceptance' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Household' }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    session: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    ProfileId: { name: profileId, in: path, required: true, schema: { type: string, format: uuid } }
    EmailId: { name: emailId, in: path, required: true, schema: { type: string, format: uuid } }
    AlertId: { name: alertId, in: path, required: true, schema: { type: string, format: uuid } }
    InviteId: { name: inviteId, in: path, required: true, schema: { type: string, format: uuid } }
    Token: { name: token, in: path, required: true, schema: { type: string } }

  responses:
    Problem:
      description: An error.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    PageRedirect:
      description: Back to the address owner's page, so that reloading or reopening it repeats nothing
      headers:
        Location:
          required: true
          schema: { type: string }
    Page:
      description: A web page.
      content:
        text/html:
          schema: { type: string }

  schemas:
    # Errors
    Problem:
      type: object
      required: [status, title, code]
      properties:
        status: { type: integer }
        title:
          type: string
          description: The HTTP status text. The app chooses its own words from `code`.
        code: { $ref: '#/components/schemas/ProblemCode' }
        field:
          type: string
          description: The path of the invalid property or parameter.
        retryAfterSeconds:
          type: integer
          description: With `rateLimited` and `freeCheckQuotaReached`.
    ProblemCode:
      type: string
      enum:
        - invalidRequest
        - bodyTooLarge
        - unauthenticated
        - notFound
        - rateLimited
        - unavailable
        - internal
        - providerUnavailable
        - mailUnavailable
        - invalidEmail
        - codeIncorrect
        - codeExpired
        - codeAttemptsExceeded
        - emailInUse
        - ownProfileExists
        - ownProfileRequired
        - ownProfileHasSeat
        - profileLimitReached
        - duplicateEmail
        - emailLimitReached
        - freeCheckUsed
        - freeCheckQuotaReached
        - planRequired
        - seatRequired
        - noSeatAvailable
        - organiserOnly
        - organiserCannotLeave
        - alreadyOnPlan
        - purchaseInvalid
        - purchasePending
        - purchaseInactive
        - purchaseOwnedByAnotherAccount
        - invalidQuery
        - invalidWebsite
        - invalidPhone
        - inviteNotFound
        - inviteUsed
        - inviteExpired
        - inviteRevoked
        - inviteCodeTaken
        - keyVersionStale
        - adultsOnly
        - scoreSharingOff

    # Accounts
    CodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { type: string, minLength: 1, maxLength: 320 }
    CodeVerification:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { type: string, minLength: 1, maxLength: 320 }
        code: { type: string, pattern: '^[0-9]{6}$' }
    SignIn:
      type: object
      required: [token, expiresAt, user]
      properties:
        token: { type: string }
        expiresAt: { type: string, format: date-time }
        user: { $ref: '#/components/schemas/User' }
    AppOpen:
      type: object
      required: [token, expiresAt, wasInactive]
      properties:
        token:
          type: string
          description: Replaces the stored token.
        expiresAt: { type: string, format: date-time }
        wasInactive:
          type: boolean
          description: The previous open was 45 days ago or more, so any Watch was paused until now.
    User:
      type: object
      required: [id, email, createdAt, lastOpenedAt]
      properties:
        id:
          type: string
          format: uuid
          description: Also the account identifier that the app gives the store at purchase.
        email: { type: string }
        region: { $ref: '#/components/schemas/Region' }
        createdAt: { type: string, format: date-time }
        lastOpenedAt: { type: string, format: date-time }
    Region:
      type: string
      enum: [england, wales, scotland, northernIreland]
    AccountUpdate:
      type: object
      additionalProperties: false
      required: [region]
      properties:
        region: { $ref: '#/components/schemas/Region' }
    PushPlatform:
      type: string
      enum: [ios, android]
    PushToken:
      type: object
      additionalProperties: false
      required: [platform, token]
      properties:
        platform: { $ref: '#/components/schemas/PushPlatform' }
        token: { type: string, minLength: 1, maxLength: 2048 }
    AccountExport:
      type: object
      required: [exportedAt, overview, deletedAlerts, freeCheckDates, sessions]
      properties:
        exportedAt: { type: string, format: date-time }
        overview: { $ref: '#/components/schemas/Overview' }
        deletedAlerts: { type: array, items: { $ref: '#/components/schemas/Alert' } }
        freeCheckDates: { type: array, items: { type: string, format: date-time } }
        sessions: { type: array, items: { $ref: '#/components/schemas/ExportedSession' } }
        household: { $ref: '#/components/schemas/Household' }
    ExportedSession:
      type: object
      required: [createdAt, expiresAt]
      properties:
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
        pushPlatform: { $ref: '#/components/schemas/PushPlatform' }

    # Overview, profiles and breaches
    Overview:
      type: object
      required: [user, profileLimit, profiles, watch, alerts, breaches]
      properties:
        user: { $ref: '#/components/schemas/User' }
        subscription: { $ref: '#/components/schemas/Subscription' }
        profileLimit:
          type: integer
          description: >-
            The seat count for the organiser of an active plan, otherwise 6. The organiser's members count
            towards it.
        profiles:
          type: array
          items: { $ref: '#/components/schemas/Profile' }
          description: >-
            The user's own profile first, then managed profiles, oldest first. Members are in
            `subscription.seats`.
        watch: { $ref: '#/components/schemas/WatchStatus' }
        householdKey: { $ref: '#/components/schemas/HouseholdKeyStatus' }
        watchLoss: { $ref: '#/components/schemas/WatchLoss' }
        alerts:
          type: array
          items: { $ref: '#/components/schemas/Alert' }
          description: Newest first, without deleted ones.
        breaches:
          type: array
          items: { $ref: '#/components/schemas/Breach' }
          description: Each breach that an alert names, once.
    ProfileInput:
      type: object
      additionalProperties: false
      required: [displayName, isAdult, managed]
      properties:
        displayName: { type: string, minLength: 1, maxLength: 60 }
        isAdult: { type: boolean }
        managed:
          type: boolean
          description: False for the user's own profile.
        managementConsentAt:
          type: string
          format: date-time
          description: When the person, or their parent, agreed to a managed profile.
    Profile:
      type: object
      required: [id, displayName, isAdult, managed, watchConsent, shareScore, watch, emails, createdAt]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        isAdult: { type: boolean }
        managed: { type: boolean }
        managementConsentAt: { type: string, format: date-time }
        watchConsent: { type: boolean }
        watchConsentAt: { type: string, format: date-time }
        shareScore: { type: boolean }
        watch: { $ref: '#/components/schemas/WatchStatus' }
        emails: { type: array, items: { $ref: '#/components/schemas/Email' } }
        createdAt: { type: string, format: date-time }
    EmailInput:
      type: object
      additionalProperties: false
      required: [address]
      properties:
        address: { type: string, minLength: 1, maxLength: 320 }
    AddedEmail:
      type: object
      required: [id, address, verified]
      properties:
        id: { type: string, format: uuid }
        address: { type: string }
        verified: { type: boolean }
    Email:
      type: object
      required: [id, address, verified, freeCheckUsed, canCheck, breachCount]
      properties:
        id: { type: string, format: uuid }
        address: { type: string }
        verified: { type: boolean }
        verificationSentAt:
          type: string
          format: date-time
          description: When the latest 7-day link was mailed.
        stoppedAt:
          type: string
          format: date-time
          description: When the address's owner stopped Watch, which also unverifies it.
        freeCheckUsed:
          type: boolean
          description: Can be true with no `lastCheckedAt`, if the address was deleted and added again.
        canCheck:
          type: boolean
          description: The free check is unused, or the profile has a seat on an active plan.
        lastCheckedAt:
          type: string
          format: date-time
          description: The last successful lookup.
        breachCount:
          type: integer
          description: Includes deleted alerts. "Nothing found" needs 0 here and a `lastCheckedAt`.
    BreachCheck:
      type: object
      required: [checkedAt, breachCount, newAlertCount]
      properties:
        checkedAt: { type: string, format: date-time }
        breachCount:
          type: integer
          description: Includes deleted alerts.
        newAlertCount: { type: integer }
    AlertState:
      type: string
      enum: [new, seen, handled]
    Alert:
      type: object
      required: [id, profileId, emailId, breachName, state, createdAt]
      properties:
        id: { type: string, format: uuid }
        profileId: { type: string, format: uuid }
        emailId: { type: string, format: uuid }
        breachName: { type: string }
        state: { $ref: '#/components/schemas/AlertState' }
        createdAt: { type: string, format: date-time }
    AlertStateChange:
      type: object
      additionalProperties: false
      required: [alertIds, state]
      properties:
        alertIds: { type: array, minItems: 1, maxItems: 5000, items: { type: string, format: uuid } }
        state: { $ref: '#/components/schemas/AlertState' }
    Breach:
      type: object
      description: From Have I Been Pwned (CC BY 4.0), which must be credited wherever it is shown.
      required:
        - name
        - title
        - breachDate
        - addedDate
        - accountCount
        - description
        - dataClasses
        - isVerified
        - isFabricated
        - isSpamList
        - isMalware
        - isStealerLog
      properties:
        name:
          type: string
          description: The permanent key. Show `title`.
        title: { type: string }
        domain: { type: string }
        breachDate: { type: string, format: date }
        addedDate: { type: string, format: date-time }
        accountCount: { type: integer, format: int64 }
        description:
          type: string
          description: Plain text.
        attribution: { type: string }
        dataClasses: { type: array, items: { type: string } }
        isVerified: { type: boolean }
        isFabricated: { type: boolean }
        isSpamList: { type: boolean }
        isMalware: { type: boolean }
        isStealerLog: { type: boolean }

    # Watch
    WatchConsent:
      type: object
      additionalProperties: false
      required: [granted]
      properties:
        granted: { type: boolean }
    WatchState:
      type: string
      enum: [active, paused, 'off']
    WatchReason:
      type: string
      description: >-
        Why Watch is not active. `inactive` goes with `paused` and the others with `off`. The first that
        applies is given.
      enum: [noPlan, planExpired, noSeat, overSeatLimit, noConsent, noEmail, noVerifiedEmail, inactive]
    WatchStatus:
      type: object
      description: >-
        Of one profile or, in the overview, of the user: the status of the profile that is closest to active,
        with counts and dates across all profiles.
      required: [state, watchedEmailCount]
      properties:
        state: { $ref: '#/components/schemas/WatchState' }
        reason: { $ref: '#/components/schemas/WatchReason' }
        watchedEmailCount: { type: integer }
        lastCheckedAt:
          type: string
          format: date-time
          description: The oldest last lookup among the watched addresses that have had one.
    WatchLoss:
      type: object
      description: >-
        Profiles that consent to Watch and have lost their seat on an active plan. `reason` is `planExpired`,
        `overSeatLimit` (a downgrade), or `noSeat` or `noPlan` (a removal).
      required: [reason, profileIds]
      properties:
        reason: { $ref: '#/components/schemas/WatchReason' }
        profileIds: { type: array, items: { type: string, format: uuid } }

    # Subscriptions
    Store:
      type: string
      enum: [appStore, googlePlay]
    SubscriptionTier:
      type: string
      enum: [single, household, extended]
    SubscriptionPeriod:
      type: string
      enum: [month, year]
    SubscriptionStatus:
      type: string
      enum: [active, grace, expired]
    SeatRole:
      type: string
      enum: [organiser, member, managed]
    Purchase:
      type: object
      additionalProperties: false
      required: [store, purchaseToken]
      properties:
        store: { $ref: '#/components/schemas/Store' }
        purchaseToken:
          type: string
          minLength: 1
          maxLength: 20000
          description: Apple's signed transaction (JWS), or Google's purchase token.
    Subscription:
      type: object
      description: The plan on which the user has a seat, expired or not.
      required: [id, role, tier, period, status, periodEnd, seatCount, seats]
      properties:
        id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/SeatRole' }
        tier: { $ref: '#/components/schemas/SubscriptionTier' }
        period: { $ref: '#/components/schemas/SubscriptionPeriod' }
        status: { $ref: '#/components/schemas/SubscriptionStatus' }
        periodEnd: { type: string, format: date-time }
        seatCount: { type: integer }
        seats:
          type: array
          items: { $ref: '#/components/schemas/Seat' }
          description: >-
            The organiser first, then by joining date. Can be longer than `seatCount` after a downgrade.
        billing: { $ref: '#/components/schemas/Billing' }
    Billing:
      type: object
      description: Shown to the organiser only.
      required: [store, isAutoRenewing, isSandbox, hasPaymentProblem, isRenewalUnconfirmed]
      properties:
        store: { $ref: '#/components/schemas/Store' }
        isAutoRenewing: { type: boolean }
        isSandbox: { type: boolean }
        hasPaymentProblem: { type: boolean }
        isRenewalUnconfirmed:
          type: boolean
          description: The store cannot be reached, and the plan holds for three days.
        renewalTier: { $ref: '#/components/schemas/SubscriptionTier' }
        renewalPeriod: { $ref: '#/components/schemas/SubscriptionPeriod' }
    Seat:
      type: object
      description: >-
        `profileId` and `displayName` are absent for an organiser who has not registered their own profile.
      required: [role, isOwn, joinedAt, isWithinLimit]
      properties:
        profileId: { type: string, format: uuid }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/SeatRole' }
        isOwn: { type: boolean }
        joinedAt: { type: string, format: date-time }
        isWithinLimit: { type: boolean }
    AppleNotification:
      type: object
      required: [signedPayload]
      properties:
        signedPayload: { type: string, minLength: 1, maxLength: 100000 }
    GoogleNotification:
      type: object
      required: [message]
      properties:
        message: { $ref: '#/components/schemas/PubSubMessage' }
    PubSubMessage:
      type: object
      required: [data]
      properties:
        data: { type: string, format: byte }

    # Firm and domain checks
    FirmVerdict:
      type: string
      enum: [risk, ok, unknown]
    FirmSourceName:
      type: string
      enum: [warningList, fcaRegister, companiesHouse, domainRegistry]
    FirmSourceStatus:
      type: string
      enum: [found, noMatch, timeout, failed, notConfigured, notCovered, skipped]
    FirmSourceResult:
      type: object
      required: [source, status]
      properties:
        source: { $ref: '#/components/schemas/FirmSourceName' }
        status: { $ref: '#/components/schemas/FirmSourceStatus' }
        domain: { type: string }
        checkedAt: { type: string, format: date-time }
        url:
          type: string
          description: The official page.
    FirmSearchRequest:
      type: object
      additionalProperties: false
      required: [query]
      properties:
        query: { type: string, minLength: 2, maxLength: 160 }
    FirmSearchResult:
      type: object
      required: [candidates, sources, isTruncated]
      properties:
        candidates: { type: array, items: { $ref: '#/components/schemas/FirmCandidate' } }
        sources: { type: array, items: { $ref: '#/components/schemas/FirmSourceResult' } }
        isTruncated: { type: boolean }
    FirmStanding:
      type: string
      enum: [current, limited, ended, unclear, warned, clone]
    FirmCandidate:
      type: object
      required: [source, name, standing, status]
      properties:
        source: { $ref: '#/components/schemas/FirmSourceName' }
        name: { type: string }
        standing: { $ref: '#/components/schemas/FirmStanding' }
        status:
          type: string
          description: In the source's own words.
        referenceNumber: { type: string }
        companyNumber: { type: string }
        location: { type: string }
    FirmCheckRequest:
      type: object
      description: >-
        The chosen candidate, or only the typed name after "None of these", with the contact details that the
        user was given.
      additionalProperties: false
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 500 }
        referenceNumber: { type: string, pattern: '^[0-9]{6,7}$' }
        companyNumber: { type: string, pattern: '^[A-Z0-9]{8}$' }
        website: { type: string, maxLength: 2048 }
        email: { type: string, maxLength: 320 }
        phone: { type: string, maxLength: 40 }
    DomainCheckRequest:
      type: object
      additionalProperties: false
      required: [domain]
      properties:
        domain: { type: string, minLength: 1, maxLength: 2048 }
    FirmCheckResult:
      type: object
      description: The result of a firm or domain check.
      required: [verdict, isRetryable, findings, sources, warnings]
      properties:
        verdict: { $ref: '#/components/schemas/FirmVerdict' }
        isRetryable: { type: boolean }
        name: { type: string }
        findings:
          type: array
          items: { $ref: '#/components/schemas/FirmFinding' }
          description: Worst first.
        sources: { type: array, items: { $ref: '#/components/schemas/FirmSourceResult' } }
        registeredFirm: { $ref: '#/components/schemas/RegisteredFirm' }
        warnings: { type: array, items: { $ref: '#/components/schemas/FirmWarning' } }
    FirmFindingSeverity:
      type: string
      enum: [danger, caution, neutral, positive]
    FirmFindingCode:
      type: string
      enum:
        - warningListMatch
        - warningNameSimilar
        - cloneWarningExists
        - firmAuthorised
        - authorisationLimited
        - authorisationEnded
        - authorisationUnclear
        - firmUnderCaution
        - firmNotOnRegister
        - firmNotSelected
        - companyActive
        - companyClosed
        - companyInsolvent
        - companyStrikeOffProposed
        - companyStatusUnclear
        - companyNotFound
        - websiteMatch
        - websiteMismatch
        - emailMatch
        - emailMismatch
        - phoneMatch
        - phoneMismatch
        - contactNotGiven
        - contactNotComparable
        - domainNew
        - domainRecent
        - domainEstablished
        - domainNotRegistered
        - domainSharedHost
        - domainAgeUnknown
    FirmFinding:
      type: object
      required: [code, severity, source]
      properties:
        code: { $ref: '#/components/schemas/FirmFindingCode' }
        severity: { $ref: '#/components/schemas/FirmFindingSeverity' }
        source: { $ref: '#/components/schemas/FirmSourceName' }
        subject: { type: string }
        date: { type: string, format: date }
        ageDays: { type: integer }
    RegisteredFirm:
      type: object
      required: [referenceNumber, name, status, notices, websites, phones]
      properties:
        referenceNumber: { type: string }
        name: { type: string }
        tradingNames: { type: array, items: { type: string } }
        status: { type: string }
        notices: { type: array, items: { type: string } }
        websites: { type: array, items: { type: string } }
        phones: { type: array, items: { type: string } }
    FirmWarning:
      type: object
      required: [name, isClone, websites, url]
      properties:
        name: { type: string }
        isClone: { type: boolean }
        websites: { type: array, items: { type: string } }
        publishedAt: { type: string, format: date-time }
        url: { type: string }
    FirmWarningList:
      type: object
      required: [warnings]
      properties:
        warnings: { type: array, items: { $ref: '#/components/schemas/FirmWarning' } }
        checkedAt:
          type: string
          format: date-time
          description: The last successful read of the feed.

    # Household
    Ciphertext: { type: string, format: byte, minLength: 4, maxLength: 1024 }
    KeyVersion: { type: integer, minimum: 1, maximum: 1000000 }
    KeyCheck:
      type: string
      format: byte
      minLength: 4
      maxLength: 1024
      description: A value sealed under the household key, with which a phone tests that it has that key.
    InviteLookupCode: { type: string, pattern: '^[0-9A-HJKMNP-TV-Z]{8}$' }
    HouseholdKeyStatus:
      type: object
      description: Present once the organiser has created a key, so that the app reads the household only when it has to.
      required: [keyVersion, isRotationDue]
      properties:
        keyVersion: { type: integer }
        isRotationDue: { type: boolean }
    Household:
      type: object
      required: [id, role, keyVersion, isRotationDue, members, invites]
      properties:
        id:
          type: string
          format: uuid
          description: The subscription's id.
        role: { $ref: '#/components/schemas/SeatRole' }
        keyVersion:
          type: integer
          description: 0 until the organiser creates a key.
        isRotationDue:
          type: boolean
          description: Someone has left since this key was made.
        keyCheck: { $ref: '#/components/schemas/KeyCheck' }
        keyEnvelope: { $ref: '#/components/schemas/Ciphertext' }
        members:
          type: array
          items: { $ref: '#/components/schemas/HouseholdMember' }
          description: >-
            The organiser and members, this user included. Managed profiles are in `subscription.seats`.
        invites:
          type: array
          items: { $ref: '#/components/schemas/Invite' }
          description: Empty except for the organiser.
    HouseholdMember:
      type: object
      description: Under-18s get no `score`. Only the organiser gets `device`.
      required: [profileId, displayName, role, isAdult, isSharingScore, joinedAt]
      properties:
        isSharingScore: { type: boolean }
        profileId: { type: string, format: uuid }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/SeatRole' }
        isAdult: { type: boolean }
        joinedAt: { type: string, format: date-time }
        score: { $ref: '#/components/schemas/SharedScore' }
        device: { $ref: '#/components/schemas/MemberDevice' }
    MemberDevice:
      type: object
      required: [lookupCode, sealedPublicKey, hasKeyEnvelope]
      properties:
        lookupCode:
          type: string
          description: Of the invite whose secret seals the public key.
        sealedPublicKey: { $ref: '#/components/schemas/Ciphertext' }
        hasKeyEnvelope:
          type: boolean
          description: The current key has been encrypted for this device.
    SharedScore:
      type: object
      required: [ciphertext, keyVersion, updatedAt]
      properties:
        ciphertext: { $ref: '#/components/schemas/Ciphertext' }
        keyVersion: { $ref: '#/components/schemas/KeyVersion' }
        updatedAt: { type: string, format: date-time }
    SharedScoreInput:
      type: object
      additionalProperties: false
      required: [ciphertext, keyVersion]
      properties:
        ciphertext: { $ref: '#/components/schemas/Ciphertext' }
        keyVersion: { $ref: '#/components/schemas/KeyVersion' }
    ScoreSharing:
      type: object
      additionalProperties: false
      required: [enabled]
      properties:
        enabled: { type: boolean }
    HouseholdKeys:
      type: object
      additionalProperties: false
      required: [keyVersion, keyCheck, isNewKey, envelopes]
      properties:
        keyCheck: { $ref: '#/components/schemas/KeyCheck' }
        isNewKey: { type: boolean }
        keyVersion: { $ref: '#/components/schemas/KeyVersion' }
        envelopes: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/KeyEnvelope' } }
    KeyEnvelope:
      type: object
      description: The household key, encrypted for one member's device.
      additionalProperties: false
      required: [profileId, ciphertext]
      properties:
        profileId: { type: string, format: uuid }
        ciphertext: { $ref: '#/components/schemas/Ciphertext' }
    InviteState:
      type: string
      enum: [open, used, revoked, expired]
    InviteInput:
      type: object
      additionalProperties: false
      required: [lookupCode, sealedKey, keyVersion]
      properties:
        lookupCode: { $ref: '#/components/schemas/InviteLookupCode' }
        sealedKey: { $ref: '#/components/schemas/Ciphertext' }
        keyVersion: { $ref: '#/components/schemas/KeyVersion' }
        reconnectProfileId:
          type: string
          format: uuid
          description: For an invite that only reconnects this member, and needs no free seat.
    Invite:
      type: object
      required: [id, lookupCode, state, createdAt, expiresAt]
      properties:
        id: { type: string, format: uuid }
        lookupCode: { $ref: '#/components/schemas/InviteLookupCode' }
        state: { $ref: '#/components/schemas/InviteState' }
        reconnectProfileId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    InviteLookup:
      type: object
      additionalProperties: false
      required: [lookupCode]
      properties:
        lookupCode: { $ref: '#/components/schemas/InviteLookupCode' }
    InvitePreview:
      type: object
      required: [householdId, organiserName, tier, isReconnect, sealedKey, keyVersion, expiresAt]
      properties:
        householdId: { type: string, format: uuid }
        organiserName: { type: string }
        tier: { $ref: '#/components/schemas/SubscriptionTier' }
        isReconnect:
          type: boolean
          description: The user is a member already.
        sealedKey: { $ref: '#/components/schemas/Ciphertext' }
        keyVersion: { $ref: '#/components/schemas/KeyVersion' }
        expiresAt: { type: string, format: date-time }
    InviteAcceptance:
      type: object
      additionalProperties: false
      required: [lookupCode, isAdult, sealedPublicKey]
      properties:
        lookupCode: { $ref: '#/components/schemas/InviteLookupCode' }
        isAdult: { type: boolean }
        sealedPublicKey: { $ref: '#/components/schemas/Ciphertext' }
