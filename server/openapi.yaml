# Generated from the fragments in openapi/ by `go generate ./...`. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Ringwell
  version: 1.0.0
  description: |
    The API between the Ringwell app and its server. Every operation needs a bearer token unless it declares
    `security: []`. An operation with `x-streams-body: true` reads its body as a stream and enforces its own
    size limit; every other body is limited to 1 MiB. The WebSocket at `/ws` is described in
    docs/realtime-protocol.md, and its payloads are schemas of this document.
security:
  - bearerToken: []
paths:
  /health/live:
    get:
      operationId: checkLiveness
      summary: Answers while the process serves requests.
      security: []
      responses:
        '204':
          description: The process is running.
        default:
          $ref: '#/components/responses/Error'
  /health/ready:
    get:
      operationId: checkReadiness
      summary: Answers 204 when the database is reachable, and 503 otherwise.
      security: []
      responses:
        '204':
          description: The node can take traffic.
        default:
          $ref: '#/components/responses/Error'
  /auth/login:
    post:
      operationId: signInWithPassword
      summary: Sign in with an email address and a password.
      description: Fails with `invalid_credentials` (401), `plan_lapsed` (402) or `rate_limited` (429).
      tags: [account]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordSignInRequest'}
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignInResult'}
        default: {$ref: '#/components/responses/Error'}
  /auth/reset:
    post:
      operationId: requestPasswordReset
      summary: Mail a link that sets a new password.
      description: The answer is the same for known and unknown addresses.
      tags: [account]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordResetRequest'}
      responses:
        '204': {description: The request is accepted.}
        default: {$ref: '#/components/responses/Error'}
  /auth/sso/start:
    post:
      operationId: startSingleSignOn
      summary: Get the parameters and the single-use nonce of an authorization request.
      description: Fails with `sso_not_configured` (409).
      tags: [account]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SingleSignOnRequest'}
      responses:
        '200':
          description: The parameters.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SingleSignOnParameters'}
        default: {$ref: '#/components/responses/Error'}
  /auth/sso/google:
    post:
      operationId: signInWithGoogle
      summary: Sign in with a Google ID token.
      description: Fails with `invalid_id_token` or `unknown_identity` (401), or `plan_lapsed` (402).
      tags: [account]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/IDTokenSignInRequest'}
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignInResult'}
        default: {$ref: '#/components/responses/Error'}
  /auth/sso/microsoft:
    post:
      operationId: signInWithMicrosoft
      summary: Sign in with a Microsoft ID token.
      description: Fails with `invalid_id_token` or `unknown_identity` (401), or `plan_lapsed` (402).
      tags: [account]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/IDTokenSignInRequest'}
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignInResult'}
        default: {$ref: '#/components/responses/Error'}
  /auth/qr:
    post:
      operationId: signInWithQRCode
      summary: Sign in with the content of a QR code.
      description: Fails with `invalid_code` (400) or `plan_lapsed` (402).
      tags: [account]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/QRSignInRequest'}
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignInResult'}
        default: {$ref: '#/components/responses/Error'}
  /auth/renew:
    post:
      operationId: renewSession
      summary: Extend the session to 30 days from now.
      description: The token changes at most once a day. Earlier tokens stay valid until they expire.
      tags: [account]
      responses:
        '200':
          description: The current token and user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignInResult'}
        default: {$ref: '#/components/responses/Error'}
  /auth/logout:
    post:
      operationId: signOut
      summary: Revoke the session of this device.
      description: It also works while the plan is lapsed. Fails with `unauthorized` (401) once the session has ended.
      tags: [account]
      security: [{bearerToken: []}, {signOutToken: []}]
      responses:
        '204': {description: The session is revoked.}
        default: {$ref: '#/components/responses/Error'}
  /me:
    get:
      operationId: getCurrentUser
      summary: Get the signed-in user.
      tags: [account]
      responses:
        '200':
          description: The signed-in user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateCurrentUser
      summary: Change the signed-in user's call settings.
      tags: [account]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UserUpdate'}
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
  /me/qr-code:
    post:
      operationId: createSignInQRCode
      summary: Issue a QR code that signs this user in on another device.
      description: It replaces this device's previous code.
      tags: [account]
      responses:
        '201':
          description: The code.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignInQRCode'}
        default: {$ref: '#/components/responses/Error'}
  /me/sessions:
    get:
      operationId: listSessions
      summary: List the user's signed-in devices, newest first.
      tags: [account]
      responses:
        '200':
          description: The devices.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SessionList'}
        default: {$ref: '#/components/responses/Error'}
  /me/sessions/{sessionId}:
    delete:
      operationId: revokeSession
      summary: Sign out one of the user's devices.
      tags: [account]
      parameters:
        - {name: sessionId, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204': {description: The session is revoked.}
        default: {$ref: '#/components/responses/Error'}
  /colleagues:
    get:
      operationId: listColleagues
      summary: List the organization's users by name, including the caller and deactivated users.
      tags: [account]
      responses:
        '200':
          description: The users.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ColleagueList'}
        default: {$ref: '#/components/responses/Error'}
  /blocks:
    get:
      operationId: listBlockEntries
      summary: List the user's blocked numbers
      description: >-
        The event `blocks:changed`, which has no data, tells a device to call this again.
      responses:
        '200':
          description: The entries, newest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BlockEntryList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: blockNumber
      summary: Block a number, a short code or a sender name
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/BlockNumberRequest'}
      responses:
        '201':
          description: The new or existing entry.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BlockEntry'}
        default: {$ref: '#/components/responses/Error'}
  /blocks/{blockId}:
    parameters:
      - {name: blockId, in: path, required: true, schema: {type: string, format: uuid}}
    delete:
      operationId: deleteBlockEntry
      summary: Unblock a number
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Error'}
  /blocked-attempts:
    get:
      operationId: listBlockedAttempts
      summary: List the calls and texts that the user blocked
      parameters:
        - {name: cursor, in: query, description: The `nextCursor` of the previous page., schema: {type: integer, format: int64}}
      responses:
        '200':
          description: One page, newest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BlockedAttemptPage'}
        default: {$ref: '#/components/responses/Error'}
  /calls:
    post:
      operationId: startCall
      summary: Call a colleague or a number, or start a conference
      description: >-
        Holds the device's active call. Repeating an `id` returns that call. Several targets, or a conversation with several other members, start a conference that the caller organizes. Errors: invalid_number, emergency_number, unknown_extension, cannot_call_self, invalid_caller_id, outside_calls_unavailable, destination_not_allowed, too_many_calls, conference_full.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/StartCallRequest'}
      responses:
        '201':
          description: The call after the command.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CallSnapshot'}
        default: {$ref: '#/components/responses/Error'}
    get:
      operationId: listCalls
      summary: List the user's ended calls, newest first
      parameters:
        - {name: before, in: query, description: The `nextCursor` of the previous page., schema: {type: string, format: uuid}}
        - {name: limit, in: query, schema: {type: integer, minimum: 1, maximum: 100}}
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CallHistoryPage'}
        default: {$ref: '#/components/responses/Error'}
  /calls/{callId}:
    parameters:
      - $ref: '#/components/parameters/CallId'
    get:
      operationId: getCall
      summary: Get one history row
      responses:
        '200':
          description: The row.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CallRecord'}
        default: {$ref: '#/components/responses/Error'}
  /missed-calls/seen:
    post:
      operationId: markMissedCallsSeen
      summary: Clear the missed-call badge on all devices
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /calls/{callId}/answer:
    parameters:
      - $ref: '#/components/parameters/CallId'
    post:
      operationId: answerCall
      x-survives-database-outage: true
      summary: Answer on this device
      description: >-
        Holds the device's active call. The loser of a race gets call_not_found or invalid_call_state.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AnswerCallRequest'}
      responses:
        '200':
          description: The call after the command.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CallSnapshot'}
        default: {$ref: '#/components/responses/Error'}
  /calls/{callId}/end:
    parameters:
      - $ref: '#/components/parameters/CallId'
    post:
      operationId: endCall
      x-survives-database-outage: true
      summary: Decline, cancel, hang up or leave
      description: >-
        Does nothing when the call has ended or is on another device.
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /calls/{callId}/controls:
    parameters:
      - $ref: '#/components/parameters/CallId'
    patch:
      operationId: updateCallControls
      x-survives-database-outage: true
      summary: Change hold, mute or video
      description: >-
        Resuming holds the device's other active call.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CallControlsRequest'}
      responses:
        '200':
          description: The call after the command.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CallSnapshot'}
        default: {$ref: '#/components/responses/Error'}
  /calls/{callId}/digits:
    parameters:
      - $ref: '#/components/parameters/CallId'
    post:
      operationId: sendCallDigits
      x-survives-database-outage: true
      summary: Send DTMF digits to the outside parties
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CallDigitsRequest'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /calls/{callId}/transfer:
    parameters:
      - $ref: '#/components/parameters/CallId'
    post:
      operationId: transferCall
      summary: Transfer the other party
      description: >-
        Ends this call, and the consultation call if there is one, with the reason `transferred`. If the target does not answer, a new call rings with `returnReason`. Errors: those of startCall, invalid_call_state, already_in_call, and target_unavailable (do-not-disturb), which leaves the call as it was.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TransferCallRequest'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /calls/{callId}/park:
    parameters:
      - $ref: '#/components/parameters/CallId'
    post:
      operationId: parkCall
      summary: Park the other party in the lowest free slot
      description: >-
        Ends this call with the reason `parked`. Errors: no_free_park_slot, invalid_call_state.
      responses:
        '200':
          description: The slot.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ParkSlot'}
        default: {$ref: '#/components/responses/Error'}
  /parked-calls/{callId}/retrieve:
    parameters:
      - $ref: '#/components/parameters/CallId'
    post:
      operationId: retrieveParkedCall
      summary: Take a parked call on this device
      description: >-
        `callId` is that of the ParkSlot. Errors: call_already_retrieved, and call_not_found once the parked party has hung up.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewCallRequest'}
      responses:
        '201':
          description: The call after the command.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CallSnapshot'}
        default: {$ref: '#/components/responses/Error'}
  /calls/{callId}/participants:
    parameters:
      - $ref: '#/components/parameters/CallId'
    post:
      operationId: inviteCallParticipants
      summary: Invite people, which makes the call a conference
      description: >-
        In a conference only the organizer invites. Errors: those of startCall, not_organizer, already_in_call, target_unavailable.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InviteParticipantsRequest'}
      responses:
        '200':
          description: The call after the command.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CallSnapshot'}
        default: {$ref: '#/components/responses/Error'}
  /calls/{callId}/participants/{participantId}:
    parameters:
      - $ref: '#/components/parameters/CallId'
      - {name: participantId, in: path, required: true, schema: {type: string, format: uuid}}
    delete:
      operationId: removeCallParticipant
      x-survives-database-outage: true
      summary: Remove a participant or cancel an invitation
      description: >-
        Errors: not_organizer.
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /calls/{callId}/merge:
    parameters:
      - $ref: '#/components/parameters/CallId'
    post:
      operationId: mergeCalls
      x-survives-database-outage: true
      summary: Merge the device's other call into this one
      description: >-
        The other call ends with the reason `merged`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MergeCallsRequest'}
      responses:
        '200':
          description: The call after the command.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CallSnapshot'}
        default: {$ref: '#/components/responses/Error'}
  /calls/{callId}/end-for-all:
    parameters:
      - $ref: '#/components/parameters/CallId'
    post:
      operationId: endConference
      x-survives-database-outage: true
      summary: End the conference for every participant
      description: >-
        Errors: not_organizer.
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /presence:
    get:
      operationId: listPresence
      summary: List the presence of the colleagues who are not offline
      responses:
        '200':
          description: The list.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PresenceList'}
        default: {$ref: '#/components/responses/Error'}
  /conversations:
    get:
      operationId: listConversations
      tags: [chat]
      summary: List the caller's conversations, left ones included
      description: |
        Pages are ordered by id, which is stable while messages arrive; the client sorts for display.
        Direct chats and SMS threads that have no message yet are included.
      parameters:
        - name: afterId
          in: query
          description: The nextAfterId of the previous page.
          schema: {type: string, format: uuid}
        - name: limit
          in: query
          description: Defaults to 100.
          schema: {type: integer, minimum: 1, maximum: 500}
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ConversationPage'}
        default: {$ref: '#/components/responses/Error'}
  /conversations/direct:
    post:
      operationId: openDirectConversation
      tags: [chat]
      summary: Get or create the direct chat with a colleague
      description: |
        Errors: user_not_found (404), cannot_message_self (400).
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OpenDirectConversationRequest'}
      responses:
        '200':
          description: The conversation as the caller sees it.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Conversation'}
        default: {$ref: '#/components/responses/Error'}
  /conversations/group:
    post:
      operationId: createGroupConversation
      tags: [chat]
      summary: Create a group
      description: |
        Errors: user_not_found (404), title_invalid (400).
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CreateGroupConversationRequest'}
      responses:
        '201':
          description: The conversation as the caller sees it.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Conversation'}
        default: {$ref: '#/components/responses/Error'}
  /conversations/sms:
    post:
      operationId: openSmsConversation
      tags: [chat]
      summary: Get or create the SMS thread of a company number and a set of external numbers
      description: |
        A caller outside the number's route receives the thread's messages from their own first message onward.
        A thread that the caller left is returned in the left state.
        Errors: sms_not_configured (409), company_number_not_allowed (403), external_number_invalid (400).
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OpenSmsConversationRequest'}
      responses:
        '200':
          description: The conversation as the caller sees it.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Conversation'}
        default: {$ref: '#/components/responses/Error'}
  /conversations/read-all:
    post:
      operationId: markAllConversationsRead
      tags: [chat]
      summary: Advance many read cursors and clear their markedUnread flags
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MarkAllReadRequest'}
      responses:
        '200':
          description: The memberships that changed.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MembershipList'}
        default: {$ref: '#/components/responses/Error'}
  /conversations/{conversationId}:
    parameters:
      - $ref: '#/components/parameters/ConversationId'
    get:
      operationId: getConversation
      tags: [chat]
      summary: Get one conversation
      description: |
        Errors: conversation_not_found (404), also for a channel that the caller never joined.
      responses:
        '200':
          description: The conversation as the caller sees it.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Conversation'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateConversation
      tags: [chat]
      summary: Rename a group or channel, or change a channel description
      description: |
        Errors: not_a_member (403), conversation_type_unsupported (400), title_invalid (400), channel_name_taken (409).
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UpdateConversationRequest'}
      responses:
        '200':
          description: The conversation as the caller sees it.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Conversation'}
        default: {$ref: '#/components/responses/Error'}
  /conversations/{conversationId}/membership:
    parameters:
      - $ref: '#/components/parameters/ConversationId'
    patch:
      operationId: updateMembership
      tags: [chat]
      summary: Change the caller's pin, mute, unread flag or read cursor
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UpdateMembershipRequest'}
      responses:
        '200':
          description: The caller's membership.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Membership'}
        default: {$ref: '#/components/responses/Error'}
  /conversations/{conversationId}/join:
    parameters:
      - $ref: '#/components/parameters/ConversationId'
    post:
      operationId: joinConversation
      tags: [chat]
      summary: Join a channel, or rejoin a conversation that the caller left
      description: |
        A first join shows all history; a rejoin shows later messages only. Idempotent.
        Errors: invitation_required (403) after a removal, group_full (409).
      responses:
        '200':
          description: The conversation as the caller sees it.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Conversation'}
        default: {$ref: '#/components/responses/Error'}
  /conversations/{conversationId}/leave:
    parameters:
      - $ref: '#/components/parameters/ConversationId'
    post:
      operationId: leaveConversation
      tags: [chat]
      summary: Leave a group, channel or SMS thread
      description: |
        Idempotent. Errors: conversation_type_unsupported (400) for a direct chat.
      responses:
        '200':
          description: The conversation as the caller sees it.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Conversation'}
        default: {$ref: '#/components/responses/Error'}
  /conversations/{conversationId}/members:
    parameters:
      - $ref: '#/components/parameters/ConversationId'
    get:
      operationId: listConversationMembers
      tags: [chat]
      summary: List the active members
      responses:
        '200':
          description: The members in joining order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ConversationMemberList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: addConversationMembers
      tags: [chat]
      summary: Add colleagues to a group, channel or SMS thread
      description: |
        Errors: not_a_member (403), user_not_found (404), conversation_type_unsupported (400), group_full (409).
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AddConversationMembersRequest'}
      responses:
        '200':
          description: The conversation as the caller sees it.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Conversation'}
        default: {$ref: '#/components/responses/Error'}
  /conversations/{conversationId}/members/{userId}:
    parameters:
      - $ref: '#/components/parameters/ConversationId'
      - name: userId
        in: path
        required: true
        schema: {type: string, format: uuid}
    delete:
      operationId: removeConversationMember
      tags: [chat]
      summary: Remove a member from a group
      description: |
        Any active member may remove another. Removing oneself is leaving.
        Errors: not_a_member (403), conversation_type_unsupported (400).
      responses:
        '200':
          description: The conversation as the caller sees it.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Conversation'}
        default: {$ref: '#/components/responses/Error'}
  /channels:
    get:
      operationId: listChannels
      tags: [chat]
      summary: List the organization's public channels by name
      responses:
        '200':
          description: The directory.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ChannelList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createChannel
      tags: [chat]
      summary: Create a public channel and join it
      description: |
        Errors: title_invalid (400), channel_name_taken (409).
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CreateChannelRequest'}
      responses:
        '201':
          description: The conversation as the caller sees it.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Conversation'}
        default: {$ref: '#/components/responses/Error'}
  /contacts:
    get:
      operationId: listContactChanges
      summary: List the visible contacts that changed after a revision
      description: >-
        The event `contacts:changed`, which has no data, tells a device to call this again.
      parameters:
        - {name: afterRevision, in: query, description: The previous `throughRevision`. Omit it to list every contact., x-go-type-skip-optional-pointer: true, schema: {type: integer, format: int64, minimum: 0}}
      responses:
        '200':
          description: One page of changes, oldest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ContactChanges'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createContact
      summary: Create a contact
      description: >-
        Repeating an `id` returns that contact unchanged, or 404 once it is deleted.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CreateContactRequest'}
      responses:
        '201':
          description: The contact.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Contact'}
        default: {$ref: '#/components/responses/Error'}
  /contacts/{contactId}:
    parameters:
      - {name: contactId, in: path, required: true, schema: {type: string, format: uuid}}
    patch:
      operationId: updateContact
      summary: Change the given fields of a contact
      description: >-
        A contact that a colleague shared with the user is read-only (403).
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UpdateContactRequest'}
      responses:
        '200':
          description: The contact.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Contact'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteContact
      summary: Delete a contact for everyone who sees it
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Error'}
  /contacts/{contactId}/shares:
    parameters:
      - {name: contactId, in: path, required: true, schema: {type: string, format: uuid}}
    put:
      operationId: setContactShares
      summary: Choose the colleagues who can read a personal contact
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SetContactSharesRequest'}
      responses:
        '200':
          description: The contact.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Contact'}
        default: {$ref: '#/components/responses/Error'}
  /contacts/{contactId}/publication:
    parameters:
      - {name: contactId, in: path, required: true, schema: {type: string, format: uuid}}
    put:
      operationId: publishContact
      summary: Share a personal contact with the whole organization
      responses:
        '200':
          description: The contact.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Contact'}
        default: {$ref: '#/components/responses/Error'}
  /contacts/{contactId}/vcard:
    parameters:
      - {name: contactId, in: path, required: true, schema: {type: string, format: uuid}}
    get:
      operationId: exportContact
      summary: Export a contact as vCard 3.0
      responses:
        '200':
          description: The file.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ContactExport'}
        default: {$ref: '#/components/responses/Error'}
  /contacts/{contactId}/block:
    parameters:
      - {name: contactId, in: path, required: true, schema: {type: string, format: uuid}}
    put:
      operationId: blockContact
      summary: Block every number of a contact, including numbers added later
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Error'}
  /contact-imports:
    post:
      operationId: importContacts
      summary: Import personal contacts from a vCard or CSV file
      description: >-
        At most 20 MiB and 50,000 rows. Errors: import_too_large, import_too_many_rows, import_format_unknown.
      x-streams-body: true
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: {type: string, format: binary}
      responses:
        '200':
          description: What was imported, and each row that was not imported whole.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ContactImportResult'}
        default: {$ref: '#/components/responses/Error'}
  /contact-groups:
    get:
      operationId: listContactGroups
      summary: List the user's contact groups
      description: >-
        The event `contact-groups:changed`, which has no data, tells a device to call this again.
      responses:
        '200':
          description: The groups, by name.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ContactGroupList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createContactGroup
      summary: Create a contact group
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CreateContactGroupRequest'}
      responses:
        '201':
          description: The group.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ContactGroup'}
        default: {$ref: '#/components/responses/Error'}
  /contact-groups/{groupId}:
    parameters:
      - {name: groupId, in: path, required: true, schema: {type: string, format: uuid}}
    patch:
      operationId: updateContactGroup
      summary: Rename a group, or add and remove contacts
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UpdateContactGroupRequest'}
      responses:
        '200':
          description: The group.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ContactGroup'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteContactGroup
      summary: Delete a group and keep its contacts
      responses:
        '204': {description: Done.}
        default: {$ref: '#/components/responses/Error'}
  /files:
    post:
      operationId: uploadFile
      x-streams-body: true
      tags: [files]
      summary: Upload a file of at most 104,857,600 bytes
      description: |
        The key is valid for one message of the uploader and expires after 24 hours when unused.
        Errors: file_too_large (413), file_missing (400), upload_incomplete (400), storage_full (503).
      parameters:
        - name: name
          in: query
          description: The file name. Takes precedence over the part's filename, which HTTP clients encode differently.
          schema: {type: string}
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: {type: string, format: binary}
      responses:
        '201':
          description: The stored file.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Attachment'}
        default: {$ref: '#/components/responses/Error'}
  /files/{key}:
    get:
      operationId: downloadFile
      tags: [files]
      summary: Download the attachment of a visible message, or the caller's own unsent upload
      description: |
        Supports Range. Anything but an image, audio or video file is served as application/octet-stream.
        Errors: file_not_found (404), file_corrupted (500).
      parameters:
        - name: key
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: The whole file.
          content:
            '*/*':
              schema: {type: string, format: binary}
        '206':
          description: The requested range.
          content:
            '*/*':
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
  /conversations/{conversationId}/messages:
    parameters:
      - $ref: '#/components/parameters/ConversationId'
    get:
      operationId: listMessages
      tags: [chat]
      summary: Get a page of visible messages in ascending order
      description: |
        Takes at most one position parameter; with none it returns the newest page.
      parameters:
        - name: beforeSequenceNumber
          in: query
          schema: {type: integer, format: int64, minimum: 0}
        - name: afterSequenceNumber
          in: query
          schema: {type: integer, format: int64, minimum: 0}
        - name: aroundSequenceNumber
          in: query
          schema: {type: integer, format: int64, minimum: 0}
        - name: limit
          in: query
          description: Defaults to 50.
          schema: {type: integer, minimum: 1, maximum: 200}
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MessagePage'}
        default: {$ref: '#/components/responses/Error'}
  /conversations/{conversationId}/changes:
    parameters:
      - $ref: '#/components/parameters/ConversationId'
    get:
      operationId: listMessageChanges
      tags: [chat]
      summary: Get the visible messages that were created or changed after a revision
      parameters:
        - name: afterRevision
          in: query
          required: true
          schema: {type: integer, format: int64, minimum: 0}
      responses:
        '200':
          description: The changes in ascending sequence order.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MessageChanges'}
        default: {$ref: '#/components/responses/Error'}
  /conversations/{conversationId}/attachments:
    parameters:
      - $ref: '#/components/parameters/ConversationId'
    get:
      operationId: listAttachmentMessages
      tags: [chat]
      summary: List shared media, newest first
      parameters:
        - name: kind
          in: query
          schema: {$ref: '#/components/schemas/MessageKind'}
        - name: beforeSequenceNumber
          in: query
          schema: {type: integer, format: int64, minimum: 0}
        - name: limit
          in: query
          description: Defaults to 50.
          schema: {type: integer, minimum: 1, maximum: 200}
      responses:
        '200':
          description: Undeleted messages that have an attachment.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AttachmentMessagePage'}
        default: {$ref: '#/components/responses/Error'}
  /messages:
    post:
      operationId: sendMessage
      tags: [chat]
      summary: Send a message; the same operation as the client event `message:send`
      description: |
        Idempotent by clientId. Errors: conversation_not_found (404), not_a_member (403),
        message_empty, message_too_long, message_invalid, attachment_invalid, audio_too_long, comment_not_allowed,
        comment_attachment_not_allowed (400), attachment_not_found (404, upload again), reply_target_not_found (404),
        client_id_conflict (409). In SMS threads also sms_too_long, sms_attachment_unsupported (400),
        sms_not_configured, mms_not_configured, sms_opted_out, sms_recipient_unreachable,
        sms_too_many_recipients (409).
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SendMessageRequest'}
      responses:
        '200':
          description: The message.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Message'}
        default: {$ref: '#/components/responses/Error'}
  /messages/{messageId}:
    parameters:
      - $ref: '#/components/parameters/MessageId'
    get:
      operationId: getMessage
      tags: [chat]
      summary: Get one visible message
      description: |
        Errors: message_not_found (404).
      responses:
        '200':
          description: The message.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Message'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: editMessage
      tags: [chat]
      summary: Edit the caller's own text or comment
      description: |
        Errors: not_message_sender (403), not_a_member (403), message_immutable (409), message_empty, message_too_long (400).
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EditMessageRequest'}
      responses:
        '200':
          description: The message.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Message'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteMessage
      tags: [chat]
      summary: Delete the caller's own message, leaving a tombstone
      description: |
        Idempotent. Errors: not_message_sender (403), not_a_member (403), message_immutable (409).
      responses:
        '200':
          description: The message.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Message'}
        default: {$ref: '#/components/responses/Error'}
  /messages/{messageId}/reaction:
    parameters:
      - $ref: '#/components/parameters/MessageId'
    put:
      operationId: setReaction
      tags: [chat]
      summary: Add or remove one of the caller's reactions
      description: |
        Idempotent. Errors: not_a_member (403), message_immutable (409), reaction_invalid (400), too_many_reactions (409).
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SetReactionRequest'}
      responses:
        '200':
          description: The message.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Message'}
        default: {$ref: '#/components/responses/Error'}
  /messages/{messageId}/resend:
    parameters:
      - $ref: '#/components/parameters/MessageId'
    post:
      operationId: resendText
      tags: [chat]
      summary: Submit a text again to its undelivered and unconfirmed recipients
      description: |
        Errors: not_message_sender (403), nothing_to_resend (409), and the SMS errors of sendMessage.
      responses:
        '200':
          description: The message.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Message'}
        default: {$ref: '#/components/responses/Error'}
  /me/push-token:
    put:
      operationId: setPushToken
      summary: Register this device for `notification:new` frames.
      description: A token identifies one installation, so any other session that holds it is revoked.
      tags: [notification]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PushTokenRequest'}
      responses:
        '204': {description: The token is stored.}
        default: {$ref: '#/components/responses/Error'}
  /me/notifications:
    get:
      operationId: listMissedNotifications
      summary: List the notifications for what arrived after `since` and is still unread.
      description: A device calls it after a reconnect. It gives the newest per conversation, and at most 50 of each kind.
      tags: [notification]
      parameters:
        - name: since
          in: query
          description: Without it the list is empty, and only `checkedAt` is of use.
          schema: {type: string, format: date-time}
      responses:
        '200':
          description: The notifications, oldest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NotificationList'}
        default: {$ref: '#/components/responses/Error'}
  /me/notification-preferences:
    get:
      operationId: getNotificationPreferences
      summary: Get the user's notification preferences.
      tags: [notification]
      responses:
        '200':
          description: The preferences.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NotificationPreferences'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateNotificationPreferences
      summary: Change some of the user's notification preferences.
      tags: [notification]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NotificationPreferencesUpdate'}
      responses:
        '200':
          description: The updated preferences.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NotificationPreferences'}
        default: {$ref: '#/components/responses/Error'}
  /search:
    get:
      operationId: search
      summary: Search messages, file names, calls, transcripts and contacts
      description: >-
        Every word of `query` must start a word of the item, ignoring case and accents. Without `type`, each section holds its first 5 matches; with it, that section holds a page of 30. A person or date filter excludes contacts.
      parameters:
        - {name: query, in: query, required: true, schema: {type: string, minLength: 1, maxLength: 200}}
        - {name: type, in: query, schema: {$ref: '#/components/schemas/SearchType'}}
        - $ref: '#/components/parameters/PartyUserId'
        - $ref: '#/components/parameters/PartyNumbers'
        - {name: since, in: query, description: Inclusive., schema: {type: string, format: date-time}}
        - {name: until, in: query, description: Exclusive., schema: {type: string, format: date-time}}
        - $ref: '#/components/parameters/ResultCursor'
      responses:
        '200':
          description: The matches that the user may see.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SearchResults'}
        default: {$ref: '#/components/responses/Error'}
  /history:
    get:
      operationId: listPartyHistory
      summary: List the calls and messages exchanged with a colleague or with numbers
      parameters:
        - $ref: '#/components/parameters/PartyUserId'
        - $ref: '#/components/parameters/PartyNumbers'
        - $ref: '#/components/parameters/ResultCursor'
      responses:
        '200':
          description: One page, newest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PartyHistoryPage'}
        default: {$ref: '#/components/responses/Error'}
  /calls/{callId}/transcript:
    get:
      operationId: getTranscript
      summary: Get the transcript of one of the user's calls or voicemails
      description: It holds only what was said while the user was present. Anyone else gets 404.
      parameters:
        - name: callId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: The transcript. It has segments only when its status is ready.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transcript'
        default:
          $ref: '#/components/responses/Error'
  /calls/{callId}/context:
    parameters:
      - $ref: '#/components/parameters/CallId'
    get:
      operationId: getCallerContext
      summary: Get the last call or text with the outside party of a call
      responses:
        '200':
          description: The context. It is empty when there is none.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CallerContext'}
        default: {$ref: '#/components/responses/Error'}
  /calls/{callId}/voicemail:
    parameters:
      - $ref: '#/components/parameters/CallId'
    get:
      operationId: getVoicemailAudio
      summary: Download a voicemail
      responses:
        '200':
          description: The message.
          content:
            audio/wav:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateVoicemail
      summary: Mark a voicemail heard or unheard
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UpdateVoicemailRequest'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteVoicemail
      summary: Delete a voicemail and its transcript
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /me/greeting:
    get:
      operationId: getGreetingAudio
      summary: Download the personal greeting
      responses:
        '200':
          description: The greeting.
          content:
            audio/wav:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: recordGreeting
      summary: Start a call that records a greeting
      description: >-
        The user speaks after the tone. Hanging up, or 60 s, saves the greeting.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewCallRequest'}
      responses:
        '201':
          description: The call after the command.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CallSnapshot'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteGreeting
      summary: Return to the default greeting
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /me/reachability:
    get:
      operationId: getReachability
      summary: Get the reachability settings
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Reachability'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateReachability
      summary: Change the reachability settings
      description: >-
        Errors: mobile_not_verified.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UpdateReachabilityRequest'}
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Reachability'}
        default: {$ref: '#/components/responses/Error'}
  /me/mobile:
    post:
      operationId: verifyMobile
      summary: Verify a mobile number
      description: >-
        Calls the number, where the user enters the returned code on the keypad. The result arrives as `mobile:verification`. Errors: invalid_number, outside_calls_unavailable, destination_not_allowed, too_many_calls, rate_limited.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VerifyMobileRequest'}
      responses:
        '202':
          description: The call was placed.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MobileVerification'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteMobile
      summary: Forget the mobile number
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Reachability'}
        default: {$ref: '#/components/responses/Error'}
components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
    signOutToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
      description: The `signOutToken` of a `SignInResult`.
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
  schemas:
    Error:
      description: The body of a failed response, and the data of the `error` frame.
      type: object
      required: [code, message]
      properties:
        code:
          description: A stable snake_case identifier that the app maps to the user's words.
          type: string
        message:
          description: A technical description that names the parameter.
          type: string
        fieldErrors:
          type: array
          x-go-type-skip-optional-pointer: true
          items:
            $ref: '#/components/schemas/FieldError'
    FieldError:
      type: object
      required: [field, message]
      properties:
        field:
          description: The parameter's name, or the dot-separated path of a body property.
          type: string
        message:
          type: string
    EmailAddress:
      type: string
      minLength: 1
      maxLength: 320
      description: Matched without regard to case or surrounding whitespace.
    DeviceName:
      type: string
      maxLength: 100
      description: Labels the session in the user's list of devices.
    PasswordSignInRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: {$ref: '#/components/schemas/EmailAddress'}
        password: {type: string, minLength: 1, maxLength: 256}
        deviceName: {$ref: '#/components/schemas/DeviceName'}
    PasswordResetRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: {$ref: '#/components/schemas/EmailAddress'}
    SingleSignOnRequest:
      type: object
      additionalProperties: false
      required: [provider, platform]
      properties:
        provider: {type: string, enum: [google, microsoft]}
        platform: {type: string, enum: [ios, android]}
    SingleSignOnParameters:
      type: object
      required: [authorizationEndpoint, tokenEndpoint, clientId, nonce]
      properties:
        authorizationEndpoint: {type: string}
        tokenEndpoint: {type: string}
        clientId: {type: string}
        nonce: {type: string}
    IDTokenSignInRequest:
      type: object
      additionalProperties: false
      required: [idToken]
      properties:
        idToken: {type: string, minLength: 1, maxLength: 16384}
        deviceName: {$ref: '#/components/schemas/DeviceName'}
    QRSignInRequest:
      type: object
      additionalProperties: false
      required: [org, login, otp]
      properties:
        org: {type: string, maxLength: 64, description: The organization id.}
        login: {$ref: '#/components/schemas/EmailAddress'}
        otp: {type: string, maxLength: 64}
        deviceName: {$ref: '#/components/schemas/DeviceName'}
    SignInQRCode:
      type: object
      required: [image, expiresInSec]
      properties:
        image: {type: string, format: byte, description: A PNG image.}
        expiresInSec: {type: integer}
    Session:
      type: object
      required: [id, deviceName, createdAt, isCurrent]
      properties:
        id: {type: string, format: uuid}
        deviceName: {type: string}
        createdAt: {type: string, format: date-time}
        isCurrent: {type: boolean}
    SessionList:
      type: object
      required: [sessions]
      properties:
        sessions:
          type: array
          items: {$ref: '#/components/schemas/Session'}
    SignInResult:
      type: object
      required: [token, signOutToken, user]
      properties:
        token: {type: string}
        signOutToken:
          type: string
          description: A bearer token that only `POST /auth/logout` accepts, for a phone that has erased `token`.
        user: {$ref: '#/components/schemas/User'}
    User:
      type: object
      required: [id, orgId, name, email, extensionIds, ringtoneId, showInRecents, extensions, organization, companyNumbers, capabilities]
      properties:
        id: {type: string, format: uuid}
        orgId: {type: string, format: uuid}
        name: {type: string}
        email: {type: string}
        departmentId: {type: string, format: uuid}
        departmentName: {type: string}
        extensionIds:
          type: array
          items: {type: string, format: uuid}
        defaultExtensionId:
          type: string
          format: uuid
          description: Absent only while the user owns no extension.
        ringtoneId: {type: string}
        showInRecents: {type: boolean}
        pushToken:
          type: string
          description: The push token of the requesting device.
        extensions:
          type: array
          items: {$ref: '#/components/schemas/UserExtension'}
        organization: {$ref: '#/components/schemas/UserOrganization'}
        companyNumbers:
          type: array
          description: The numbers that this user may call and text from.
          items: {$ref: '#/components/schemas/CompanyNumber'}
        capabilities: {$ref: '#/components/schemas/Capabilities'}
    UserExtension:
      type: object
      required: [id, number]
      properties:
        id: {type: string, format: uuid}
        number: {type: string}
        departmentName: {type: string}
    UserOrganization:
      type: object
      required: [id, name, region, timeZone, transcriptionEnabled]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        region: {type: string, description: ISO 3166-1 alpha-2 code.}
        timeZone: {type: string, description: IANA time zone name.}
        transcriptionEnabled: {type: boolean}
    CompanyNumber:
      type: object
      required: [e164, label]
      properties:
        e164: {type: string}
        label: {type: string}
    Capabilities:
      type: object
      description: The carrier links that this server is configured with.
      required: [outsideCalls, sms, mms]
      properties:
        outsideCalls: {type: boolean}
        sms: {type: boolean}
        mms: {type: boolean}
    UserUpdate:
      type: object
      additionalProperties: false
      properties:
        defaultExtensionId: {type: string, format: uuid}
        ringtoneId: {type: string, pattern: '^[a-z0-9_-]{1,40}$'}
        showInRecents: {type: boolean}
    Colleague:
      type: object
      required: [id, name, email, extensions, isActive]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        email: {type: string}
        departmentName: {type: string}
        extensions:
          type: array
          items: {type: string}
        isActive: {type: boolean}
    ColleagueList:
      type: object
      required: [colleagues]
      properties:
        colleagues:
          type: array
          items: {$ref: '#/components/schemas/Colleague'}
    BlockEntry:
      type: object
      required: [id, userId, e164, createdAt]
      properties:
        id: {type: string, format: uuid}
        userId: {type: string, format: uuid}
        e164: {type: string}
        contactId: {type: string, format: uuid, description: Present while the whole contact is blocked.}
        createdAt: {type: string, format: date-time}
    BlockEntryList:
      type: object
      required: [entries]
      properties:
        entries: {type: array, items: {$ref: '#/components/schemas/BlockEntry'}}
    BlockNumberRequest:
      type: object
      additionalProperties: false
      required: [number]
      properties:
        number: {type: string, minLength: 1, maxLength: 60}
    BlockedAttemptKind:
      type: string
      enum: [call, sms]
    BlockedAttempt:
      type: object
      required: [id, e164, kind, occurredAt]
      properties:
        id: {type: integer, format: int64}
        e164: {type: string}
        kind: {$ref: '#/components/schemas/BlockedAttemptKind'}
        occurredAt: {type: string, format: date-time}
    BlockedAttemptPage:
      type: object
      required: [attempts]
      properties:
        attempts: {type: array, items: {$ref: '#/components/schemas/BlockedAttempt'}}
        nextCursor: {type: integer, format: int64}
    CallTarget:
      description: Exactly one of the properties.
      type: object
      additionalProperties: false
      minProperties: 1
      maxProperties: 1
      properties:
        userId: {type: string, format: uuid}
        number: {type: string, minLength: 1, maxLength: 100, description: An extension or an outside number as typed.}
    StartCallRequest:
      description: Either `targets` or `conversationId`.
      type: object
      additionalProperties: false
      required: [id]
      properties:
        id: {type: string, format: uuid, description: Chosen by the app.}
        targets: {type: array, minItems: 1, maxItems: 49, items: {$ref: '#/components/schemas/CallTarget'}}
        conversationId: {type: string, format: uuid, description: A direct or group chat whose members are called.}
        callerId: {type: string, maxLength: 16, description: One of the user's company numbers. The default is the first.}
        isVideoEnabled: {type: boolean}
    NewCallRequest:
      type: object
      additionalProperties: false
      required: [id]
      properties:
        id: {type: string, format: uuid, description: 'The id of the new call, chosen by the app.'}
    AnswerCallRequest:
      type: object
      additionalProperties: false
      properties:
        isVideoEnabled: {type: boolean}
    CallControlsRequest:
      type: object
      additionalProperties: false
      properties:
        isHeld: {type: boolean}
        isMuted: {type: boolean}
        isVideoEnabled: {type: boolean}
    CallDigitsRequest:
      type: object
      additionalProperties: false
      required: [digits]
      properties:
        digits: {type: string, pattern: '^[0-9*#]{1,32}$'}
    TransferCallRequest:
      description: Exactly one of the properties. `target` is a blind transfer, `consultationCallId` an attended one.
      type: object
      additionalProperties: false
      minProperties: 1
      maxProperties: 1
      properties:
        target: {$ref: '#/components/schemas/CallTarget'}
        consultationCallId: {type: string, format: uuid, description: The device's other call. It may still be ringing.}
    InviteParticipantsRequest:
      type: object
      additionalProperties: false
      required: [targets]
      properties:
        targets: {type: array, minItems: 1, maxItems: 49, items: {$ref: '#/components/schemas/CallTarget'}}
    MergeCallsRequest:
      type: object
      additionalProperties: false
      required: [otherCallId]
      properties:
        otherCallId: {type: string, format: uuid}
    CallParty:
      description: >-
        A colleague (`userId`, `name`, `extension`) or an outside party (`e164`, absent when withheld; `name` is the carrier's caller name). The app prefers the user's own contact name.
      type: object
      properties:
        userId: {type: string, format: uuid}
        name: {type: string}
        extension: {type: string}
        e164: {type: string}
    CallState:
      description: '`held`: this user holds the call. `parked`: this user was parked by a colleague.'
      type: string
      enum: [ringing, active, held, parked, ended]
    CallDirection:
      description: Only an ended call is `missed`.
      type: string
      enum: [in, out, missed]
    CallPurpose:
      description: '`voicemail`: this user is leaving a message. `greeting`: this user is recording a greeting.'
      type: string
      enum: [conversation, voicemail, greeting]
    CallReturnReason:
      type: string
      enum: [transfer_failed, park_timeout]
    CallEndReason:
      type: string
      enum:
        - hung_up
        - remote_hung_up
        - canceled
        - declined
        - no_answer
        - busy
        - do_not_disturb
        - answered_elsewhere
        - answered_on_mobile
        - transferred
        - parked
        - merged
        - removed
        - conference_ended
        - connection_lost
        - remote_connection_lost
        - number_not_found
        - rejected
        - carrier_unavailable
        - encryption_refused
        - duration_limit
        - signed_out
        - server_restart
    CallParticipant:
      type: object
      required: [id, party, isRinging, isOrganizer, isMuted, isHolding, isReconnecting, isVideoEnabled]
      properties:
        id: {type: string, format: uuid, description: Equal to the snapshot's `id` for the user's own entry.}
        party: {$ref: '#/components/schemas/CallParty'}
        isRinging: {type: boolean}
        isOrganizer: {type: boolean}
        isMuted: {type: boolean}
        isHolding: {type: boolean, description: This participant has put the call on hold.}
        isReconnecting: {type: boolean}
        isVideoEnabled: {type: boolean}
    CallSnapshot:
      description: >-
        Payload of `call:incoming` and `call:state`. The app keeps the highest `version` per `id`, also of an ended call. After the answer only the answering device receives snapshots; the user's other devices receive one that ends with `answered_elsewhere`.
      type: object
      required: [id, version, state, direction, purpose, remote, extension, participants, isConference, isVideo, isTranscribing, startedAt]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        state: {$ref: '#/components/schemas/CallState'}
        direction: {$ref: '#/components/schemas/CallDirection'}
        purpose: {$ref: '#/components/schemas/CallPurpose'}
        remote: {$ref: '#/components/schemas/CallParty'}
        extension: {type: string, description: 'The user''s extension that was dialed, or that placed the call.'}
        lineLabel: {type: string, description: 'The dialed company number''s label, else the extension''s department.'}
        callerIdUsed: {type: string}
        participants:
          description: Everyone in the call or invited to it in order of joining, the user included. Empty once ended.
          type: array
          items: {$ref: '#/components/schemas/CallParticipant'}
        isConference: {type: boolean}
        isVideo: {type: boolean, description: At least one participant has video on.}
        isTranscribing: {type: boolean}
        transferredBy: {$ref: '#/components/schemas/CallParty'}
        returnReason: {$ref: '#/components/schemas/CallReturnReason'}
        startedAt: {type: string, format: date-time}
        answeredAt: {type: string, format: date-time}
        ringTimeoutMs: {type: integer, description: 'While ringing: the time left when the snapshot was made.'}
        endReason: {$ref: '#/components/schemas/CallEndReason'}
    CallList:
      description: >-
        Payload of `call:list`, the reply to the app's `call:sync`, which has no data. A call of the app that is not listed has ended. Outstanding offers are sent again after it. A node that takes over the calls sends an empty list unasked.
      type: object
      required: [calls, parkSlots]
      properties:
        calls: {type: array, items: {$ref: '#/components/schemas/CallSnapshot'}}
        parkSlots: {type: array, items: {$ref: '#/components/schemas/ParkSlot'}}
    CallIceServer:
      type: object
      required: [urls]
      properties:
        urls: {type: array, items: {type: string}}
        username: {type: string}
        credential: {type: string}
    CallOffer:
      description: >-
        Payload of `call:offer`. The SDP holds all of the server's candidates, so the app answers at once and sends none. A new `connectionId` requires a new peer connection. A repeated `offerId` gets the same answer.
      type: object
      required: [callId, connectionId, offerId, sdp, iceServers]
      properties:
        callId: {type: string, format: uuid}
        connectionId: {type: string, format: uuid}
        offerId: {type: integer}
        sdp: {type: string}
        iceServers: {type: array, items: {$ref: '#/components/schemas/CallIceServer'}}
    CallAnswer:
      description: Payload of the app's `call:answer`.
      type: object
      required: [callId, connectionId, offerId, sdp]
      properties:
        callId: {type: string, format: uuid}
        connectionId: {type: string, format: uuid}
        offerId: {type: integer}
        sdp: {type: string}
    CallReconnect:
      description: Payload of the app's `call:reconnect`, which asks for an offer with an ICE restart.
      type: object
      required: [callId]
      properties:
        callId: {type: string, format: uuid}
        isNewConnection: {type: boolean, description: 'The app has no peer connection for the call, as after a relaunch.'}
    CallVideoSlot:
      type: object
      required: [mid, participantId]
      properties:
        mid: {type: string, description: The receiving transceiver.}
        participantId: {type: string, format: uuid}
    CallMedia:
      description: Payload of `call:media`, sent when the speakers or the video sources change.
      type: object
      required: [callId, speakingParticipantIds, videoSlots]
      properties:
        callId: {type: string, format: uuid}
        speakingParticipantIds: {type: array, items: {type: string, format: uuid}}
        videoSlots: {type: array, items: {$ref: '#/components/schemas/CallVideoSlot'}}
    ParkSlot:
      type: object
      required: [slot, callId, party, parkedBy, parkedAt]
      properties:
        slot: {type: integer, minimum: 1, maximum: 10}
        callId: {type: string, format: uuid}
        party: {$ref: '#/components/schemas/CallParty'}
        parkedBy: {$ref: '#/components/schemas/CallParty'}
        parkedAt: {type: string, format: date-time}
    ParkUpdate:
      description: Payload of `park:update`. It lists every occupied slot.
      type: object
      required: [parkSlots]
      properties:
        parkSlots: {type: array, items: {$ref: '#/components/schemas/ParkSlot'}}
    CallVoicemail:
      type: object
      required: [durationSec, isHeard]
      properties:
        durationSec: {type: integer}
        isHeard: {type: boolean}
    CallRecord:
      description: One history row.
      type: object
      required: [id, userId, direction, state, remote, remoteNumber, extension, participants, startedAt, durationSec, isAnswered, isConference, isVideo]
      properties:
        id: {type: string, format: uuid}
        userId: {type: string, format: uuid}
        extensionId: {type: string, format: uuid}
        extension: {type: string}
        direction: {$ref: '#/components/schemas/CallDirection'}
        state: {$ref: '#/components/schemas/CallState'}
        remote: {$ref: '#/components/schemas/CallParty'}
        remoteNumber: {type: string, description: 'E.164, an extension, or empty when withheld.'}
        callerIdUsed: {type: string}
        participants: {type: array, description: The others in a conference., items: {$ref: '#/components/schemas/CallParty'}}
        startedAt: {type: string, format: date-time}
        durationSec: {type: integer}
        isAnswered: {type: boolean}
        isConference: {type: boolean}
        isVideo: {type: boolean}
        endReason: {$ref: '#/components/schemas/CallEndReason'}
        transcriptId: {type: string, format: uuid}
        voicemail: {$ref: '#/components/schemas/CallVoicemail'}
    CallHistoryPage:
      type: object
      required: [calls, unseenMissedCount]
      properties:
        calls: {type: array, items: {$ref: '#/components/schemas/CallRecord'}}
        nextCursor: {type: string, format: uuid}
        unseenMissedCount: {type: integer}
    CallHistoryUpdate:
      description: Payload of `call:history`, sent when a row is added or changed, or the badge is cleared.
      type: object
      required: [unseenMissedCount]
      properties:
        call: {$ref: '#/components/schemas/CallRecord'}
        unseenMissedCount: {type: integer}
    PresenceStatus:
      type: string
      enum: [available, on_call, do_not_disturb, offline]
    Presence:
      type: object
      required: [userId, status]
      properties:
        userId: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/PresenceStatus'}
    PresenceUpdate:
      description: Payload of `presence:update`, which batches an organization's changes.
      type: object
      required: [presence, requiresReload]
      properties:
        presence: {type: array, items: {$ref: '#/components/schemas/Presence'}}
        requiresReload: {type: boolean, description: Too many users changed to list them. The app calls listPresence.}
    PresenceList:
      type: object
      required: [presence]
      properties:
        presence: {type: array, items: {$ref: '#/components/schemas/Presence'}}
    ConversationType:
      type: string
      enum: [direct, group, channel, sms_group]
    Conversation:
      type: object
      required: [id, type, isPublic, participantIds, memberCount, externalNumbers, optedOutNumbers, lastMessageAt, revision, membership]
      properties:
        id: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/ConversationType'}
        title:
          x-go-type-skip-optional-pointer: true
          description: The name of a channel or of a named group.
          type: string
        description: {type: string, x-go-type-skip-optional-pointer: true}
        isPublic: {type: boolean}
        participantIds:
          x-go-name: ParticipantIDs
          description: The active members. Empty after a removal, and for a channel, whose members come from listConversationMembers.
          type: array
          items: {type: string, format: uuid}
        memberCount: {type: integer}
        companyNumber:
          x-go-type-skip-optional-pointer: true
          description: The E.164 number that an SMS thread sends from.
          type: string
        externalNumbers:
          description: |
            E.164 numbers. An inbound sender may also be a short code or an alphanumeric name.
            A group that a customer started may have more than 9, and then takes comments but no texts.
          type: array
          items: {type: string}
        optedOutNumbers:
          description: The external numbers that sent STOP. Texts are refused while there is one; comments are not.
          type: array
          items: {type: string}
        lastMessage: {$ref: '#/components/schemas/Message'}
        lastMessageAt:
          description: The time of lastMessage, or the time of joining when there is none.
          type: string
          format: date-time
        revision:
          description: The conversation's counter in the snapshot that lastMessage and unreadCount were read from.
          type: integer
          format: int64
        membership: {$ref: '#/components/schemas/Membership'}
    MembershipState:
      type: string
      enum: [active, left]
    Membership:
      type: object
      required:
        - conversationId
        - userId
        - state
        - canRejoin
        - pinned
        - muted
        - markedUnread
        - unreadCount
        - hasUnreadMention
        - countedThroughRevision
        - lastReadSequenceNumber
        - lastReadAt
        - visibleAfterSequenceNumber
        - version
      properties:
        conversationId: {type: string, format: uuid}
        userId: {type: string, format: uuid}
        state: {$ref: '#/components/schemas/MembershipState'}
        canRejoin:
          description: True after leaving; false while active and after a removal.
          type: boolean
        pinned: {type: boolean}
        muted: {type: boolean}
        markedUnread: {type: boolean}
        unreadCount:
          description: Visible, undeleted, non-system messages from others above the read cursor, capped at 100.
          type: integer
        hasUnreadMention: {type: boolean}
        countedThroughRevision:
          description: unreadCount covers sequence numbers up to this value. The client adds later messages itself.
          type: integer
          format: int64
        lastReadSequenceNumber: {type: integer, format: int64}
        lastReadAt: {type: string, format: date-time}
        visibleAfterSequenceNumber:
          description: Only later messages are visible. When it changes, the client replaces its cached messages.
          type: integer
          format: int64
        version:
          description: Increases with each change. The client ignores a membership older than the one it has.
          type: integer
          format: int64
    MembershipList:
      description: Also the payload of the server event `membership:update`, sent to all of the user's devices.
      type: object
      required: [memberships]
      properties:
        memberships:
          type: array
          items: {$ref: '#/components/schemas/Membership'}
    ConversationPage:
      type: object
      required: [conversations]
      properties:
        conversations:
          type: array
          items: {$ref: '#/components/schemas/Conversation'}
        nextAfterId:
          description: Absent on the last page.
          type: string
          format: uuid
    ConversationMemberList:
      type: object
      required: [userIds]
      properties:
        userIds:
          x-go-name: UserIDs
          type: array
          items: {type: string, format: uuid}
    Channel:
      type: object
      required: [id, title, description, memberCount]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        description: {type: string}
        memberCount: {type: integer}
        membershipState: {$ref: '#/components/schemas/MembershipState'}
    ChannelList:
      type: object
      required: [channels]
      properties:
        channels:
          type: array
          items: {$ref: '#/components/schemas/Channel'}
    OpenDirectConversationRequest:
      type: object
      additionalProperties: false
      required: [userId]
      properties:
        userId: {type: string, format: uuid}
    CreateGroupConversationRequest:
      type: object
      additionalProperties: false
      required: [userIds]
      properties:
        title: {type: string, maxLength: 50, x-go-type-skip-optional-pointer: true}
        userIds:
          x-go-name: UserIDs
          description: The other members. A group holds at most 250.
          type: array
          minItems: 1
          maxItems: 249
          items: {type: string, format: uuid}
    CreateChannelRequest:
      type: object
      additionalProperties: false
      required: [title]
      properties:
        title: {type: string, minLength: 3, maxLength: 50}
        description: {type: string, maxLength: 250, x-go-type-skip-optional-pointer: true}
    OpenSmsConversationRequest:
      type: object
      additionalProperties: false
      required: [companyNumber, externalNumbers]
      properties:
        companyNumber: {type: string, maxLength: 16}
        externalNumbers:
          description: Numbers as typed; the server normalizes them in the organization's region.
          type: array
          minItems: 1
          maxItems: 9
          items: {type: string, maxLength: 64}
    UpdateConversationRequest:
      type: object
      additionalProperties: false
      properties:
        title:
          description: 3 to 50 characters for a channel. An empty title removes a group's name.
          type: string
          maxLength: 50
        description: {type: string, maxLength: 250}
    UpdateMembershipRequest:
      type: object
      additionalProperties: false
      properties:
        pinned: {type: boolean}
        muted: {type: boolean}
        markedUnread: {type: boolean}
        lastReadSequenceNumber:
          description: The cursor only increases. Sending it clears markedUnread unless that is sent too.
          type: integer
          format: int64
          minimum: 0
    AddConversationMembersRequest:
      type: object
      additionalProperties: false
      required: [userIds]
      properties:
        userIds:
          x-go-name: UserIDs
          type: array
          minItems: 1
          maxItems: 2000
          items: {type: string, format: uuid}
    ReadCursor:
      description: Also the payload of the client event `read:set`, which clears markedUnread too.
      type: object
      additionalProperties: false
      required: [conversationId, sequenceNumber]
      properties:
        conversationId: {type: string, format: uuid}
        sequenceNumber: {type: integer, format: int64, minimum: 0}
    MarkAllReadRequest:
      type: object
      additionalProperties: false
      properties:
        cursors:
          description: What the device had when the user asked. When absent, every conversation is read to its end.
          type: array
          maxItems: 10000
          items: {$ref: '#/components/schemas/ReadCursor'}
    ConversationReference:
      description: |
        Payload of the client event `typing`, and of the server event `conversation:update`, after which the client
        calls getConversation: it was created or renamed, or its members or opted-out numbers changed.
      type: object
      additionalProperties: false
      required: [conversationId]
      properties:
        conversationId: {type: string, format: uuid}
    TypingEvent:
      description: Payload of the server event `typing`, sent to the other active members.
      type: object
      required: [conversationId, userId]
      properties:
        conversationId: {type: string, format: uuid}
        userId: {type: string, format: uuid}
    ConversationRevision:
      type: object
      required: [conversationId, revision]
      properties:
        conversationId: {type: string, format: uuid}
        revision: {type: integer, format: int64}
    ConversationRevisionsEvent:
      description: |
        Payload of the server event `conversation:revisions`, sent every 30 s for recently changed conversations.
        A client that has a lower revision, or lacks the conversation, missed an event and catches up.
      type: object
      required: [revisions]
      properties:
        revisions:
          type: array
          items: {$ref: '#/components/schemas/ConversationRevision'}
    ContactScope:
      description: '`shared` belongs to the organization. A contact shared with chosen colleagues stays `personal`.'
      type: string
      enum: [personal, shared]
    ContactPhone:
      type: object
      additionalProperties: false
      required: [label, e164]
      properties:
        label: {type: string, maxLength: 40}
        e164: {type: string, maxLength: 40}
        postDialDigits:
          description: DTMF digits to send after the answer. A comma is a pause.
          type: string
          maxLength: 40
          x-go-type-skip-optional-pointer: true
    ContactName: {type: string, maxLength: 200}
    ContactPhones: {type: array, maxItems: 20, items: {$ref: '#/components/schemas/ContactPhone'}}
    ContactEmails: {type: array, maxItems: 20, items: {type: string, maxLength: 254}}
    ContactNotes: {type: string, maxLength: 5000}
    Contact:
      type: object
      required: [id, orgId, scope, firstName, lastName, company, phones, emails, notes, sharedWithUserIds, revision, createdAt, updatedAt]
      properties:
        id: {type: string, format: uuid}
        orgId: {type: string, format: uuid}
        ownerUserId: {type: string, format: uuid, description: Absent when the scope is `shared`.}
        scope: {$ref: '#/components/schemas/ContactScope'}
        firstName: {$ref: '#/components/schemas/ContactName'}
        lastName: {$ref: '#/components/schemas/ContactName'}
        company: {$ref: '#/components/schemas/ContactName'}
        phones: {$ref: '#/components/schemas/ContactPhones'}
        emails: {$ref: '#/components/schemas/ContactEmails'}
        notes: {$ref: '#/components/schemas/ContactNotes'}
        sharedWithUserIds: {type: array, description: Empty for everyone but the owner., items: {type: string, format: uuid}}
        revision: {type: integer, format: int64}
        createdAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
    ContactChanges:
      type: object
      required: [contacts, removedIds, throughRevision, hasMore]
      properties:
        contacts: {type: array, items: {$ref: '#/components/schemas/Contact'}}
        removedIds: {type: array, description: Deleted or no longer shared with the user., items: {type: string, format: uuid}}
        throughRevision: {type: integer, format: int64}
        hasMore: {type: boolean}
    CreateContactRequest:
      type: object
      additionalProperties: false
      required: [id, firstName]
      properties:
        id: {type: string, format: uuid}
        scope: {$ref: '#/components/schemas/ContactScope'}
        firstName: {$ref: '#/components/schemas/ContactName'}
        lastName: {$ref: '#/components/schemas/ContactName'}
        company: {$ref: '#/components/schemas/ContactName'}
        phones: {$ref: '#/components/schemas/ContactPhones'}
        emails: {$ref: '#/components/schemas/ContactEmails'}
        notes: {$ref: '#/components/schemas/ContactNotes'}
    UpdateContactRequest:
      type: object
      additionalProperties: false
      properties:
        firstName: {$ref: '#/components/schemas/ContactName'}
        lastName: {$ref: '#/components/schemas/ContactName'}
        company: {$ref: '#/components/schemas/ContactName'}
        phones: {$ref: '#/components/schemas/ContactPhones'}
        emails: {$ref: '#/components/schemas/ContactEmails'}
        notes: {$ref: '#/components/schemas/ContactNotes'}
    SetContactSharesRequest:
      type: object
      additionalProperties: false
      required: [userIds]
      properties:
        userIds: {type: array, maxItems: 2000, uniqueItems: true, items: {type: string, format: uuid}}
    ContactExport:
      type: object
      required: [content]
      properties:
        content: {type: string}
    ContactImportReason:
      description: >-
        With `invalid_number` and `invalid_email` the contact is imported and the value moves to its notes. With `truncated` it is imported up to the field limits. Every other reason skips the row.
      type: string
      enum: [duplicate, empty, malformed, encoding, invalid_number, invalid_email, truncated]
    ContactImportRow:
      type: object
      required: [lineNumber, name, reason, isImported]
      properties:
        lineNumber: {type: integer, description: The line of the file on which the row or card starts.}
        name: {type: string}
        reason: {$ref: '#/components/schemas/ContactImportReason'}
        isImported: {type: boolean}
    ContactImportResult:
      type: object
      required: [importedCount, skippedCount, rows]
      properties:
        importedCount: {type: integer}
        skippedCount: {type: integer}
        rows: {type: array, items: {$ref: '#/components/schemas/ContactImportRow'}}
    ContactGroupName: {type: string, minLength: 1, maxLength: 40}
    ContactIdList: {type: array, maxItems: 5000, items: {type: string, format: uuid}, x-go-type-skip-optional-pointer: true}
    ContactGroup:
      type: object
      required: [id, ownerUserId, name, contactIds]
      properties:
        id: {type: string, format: uuid}
        ownerUserId: {type: string, format: uuid}
        name: {$ref: '#/components/schemas/ContactGroupName'}
        contactIds: {type: array, items: {type: string, format: uuid}}
    ContactGroupList:
      type: object
      required: [groups]
      properties:
        groups: {type: array, items: {$ref: '#/components/schemas/ContactGroup'}}
    CreateContactGroupRequest:
      type: object
      additionalProperties: false
      required: [id, name, contactIds]
      properties:
        id: {type: string, format: uuid}
        name: {$ref: '#/components/schemas/ContactGroupName'}
        contactIds: {$ref: '#/components/schemas/ContactIdList'}
    UpdateContactGroupRequest:
      type: object
      additionalProperties: false
      properties:
        name: {$ref: '#/components/schemas/ContactGroupName'}
        addedContactIds: {$ref: '#/components/schemas/ContactIdList'}
        removedContactIds: {$ref: '#/components/schemas/ContactIdList'}
    Attachment:
      type: object
      required: [key, name, contentType, sizeBytes]
      properties:
        key: {type: string, format: uuid}
        name: {type: string}
        contentType:
          description: Read from the file's bytes.
          type: string
        sizeBytes: {type: integer, format: int64}
        width:
          x-go-type-skip-optional-pointer: true
          description: Present for JPEG, PNG, GIF and WebP, the formats that a message of kind image accepts.
          type: integer
        height: {type: integer, x-go-type-skip-optional-pointer: true}
    MessageKind:
      type: string
      enum: [text, image, file, audio, comment, system]
    MessageStatus:
      description: The server reports sent or failed; sending exists only in the client's outbox.
      type: string
      enum: [sending, sent, failed]
    Message:
      description: |
        Also the payload of the server events `message:new` and `message:update`, which reach every device of every
        active member, the sender's included. Optional arrays are absent when empty. A deleted message has no content.
      type: object
      required: [id, conversationId, sequenceNumber, revision, senderId, kind, sentAt, status]
      properties:
        id: {type: string, format: uuid}
        conversationId: {type: string, format: uuid}
        clientId: {type: string, format: uuid}
        sequenceNumber: {type: integer, format: int64}
        revision: {type: integer, format: int64}
        senderId:
          description: A user id, or the external number when isExternal is true.
          type: string
        isExternal: {type: boolean, x-go-type-skip-optional-pointer: true}
        kind: {$ref: '#/components/schemas/MessageKind'}
        body: {type: string, x-go-type-skip-optional-pointer: true}
        attachmentKeys:
          x-go-type-skip-optional-pointer: true
          type: array
          items: {type: string, format: uuid}
        attachment: {$ref: '#/components/schemas/Attachment'}
        albumId:
          description: Shared by the images of one send, which are drawn as one grid.
          type: string
          format: uuid
        durationSec: {type: integer}
        waveform:
          x-go-type-skip-optional-pointer: true
          type: array
          items: {type: integer}
        mentionedUserIds:
          x-go-name: MentionedUserIDs
          x-go-type-skip-optional-pointer: true
          type: array
          items: {type: string, format: uuid}
        replyToMessageId: {type: string, format: uuid}
        replyTo: {$ref: '#/components/schemas/MessageQuote'}
        reactions:
          x-go-type-skip-optional-pointer: true
          type: array
          items: {$ref: '#/components/schemas/Reaction'}
        systemEvent: {$ref: '#/components/schemas/SystemEvent'}
        deliveries:
          x-go-type-skip-optional-pointer: true
          description: One entry per external recipient of an outbound text.
          type: array
          items: {$ref: '#/components/schemas/TextDelivery'}
        sentAt: {type: string, format: date-time}
        editedAt: {type: string, format: date-time}
        deletedAt: {type: string, format: date-time}
        status: {$ref: '#/components/schemas/MessageStatus'}
    MessageQuote:
      description: |
        The message that a reply quotes; absent when the reader may not see it. Editing or deleting that message
        does not change the reply's revision, so the client applies the change to the quotes it has cached.
      type: object
      required: [id, sequenceNumber, senderId, kind, isDeleted]
      properties:
        id: {type: string, format: uuid}
        sequenceNumber: {type: integer, format: int64}
        senderId: {type: string}
        isExternal: {type: boolean, x-go-type-skip-optional-pointer: true}
        kind: {$ref: '#/components/schemas/MessageKind'}
        body:
          x-go-type-skip-optional-pointer: true
          description: The first 200 characters.
          type: string
        attachmentName: {type: string, x-go-type-skip-optional-pointer: true}
        isDeleted: {type: boolean}
    Reaction:
      type: object
      required: [emoji, userIds]
      properties:
        emoji: {type: string}
        userIds:
          x-go-name: UserIDs
          type: array
          items: {type: string, format: uuid}
    SystemEventType:
      type: string
      enum: [created, renamed, members_added, member_removed, member_left, member_joined]
    SystemEvent:
      description: What the sender of a system message did. Channels record no membership changes.
      type: object
      required: [type]
      properties:
        type: {$ref: '#/components/schemas/SystemEventType'}
        title: {type: string, x-go-type-skip-optional-pointer: true}
        userIds:
          x-go-name: UserIDs
          x-go-type-skip-optional-pointer: true
          type: array
          items: {type: string, format: uuid}
    TextDeliveryStatus:
      type: string
      enum: [queued, sent, delivered, undelivered, unconfirmed]
    TextDelivery:
      type: object
      required: [e164, status]
      properties:
        e164: {type: string}
        status: {$ref: '#/components/schemas/TextDeliveryStatus'}
        reason:
          x-go-type-skip-optional-pointer: true
          description: |
            Why a text is undelivered: invalid_number, unreachable, expired, rejected, opted_out, too_large or unknown.
          type: string
    MessagePage:
      type: object
      required: [messages, hasOlder, hasNewer, throughRevision]
      properties:
        messages:
          type: array
          items: {$ref: '#/components/schemas/Message'}
        hasOlder: {type: boolean}
        hasNewer: {type: boolean}
        throughRevision:
          description: The conversation's counter in the snapshot that the messages were read from.
          type: integer
          format: int64
    MessageChanges:
      type: object
      required: [messages, isTruncated, throughRevision]
      properties:
        messages:
          type: array
          items: {$ref: '#/components/schemas/Message'}
        isTruncated:
          description: More than 200 messages changed. messages is empty, and the client loads the newest page instead.
          type: boolean
        throughRevision: {type: integer, format: int64}
    AttachmentMessagePage:
      type: object
      required: [messages, hasOlder]
      properties:
        messages:
          type: array
          items: {$ref: '#/components/schemas/Message'}
        hasOlder: {type: boolean}
    SendMessageRequest:
      description: |
        Also the payload of the client event `message:send`, answered by `message:status`.
        The frames of one socket are stored in the order in which they were sent.
      type: object
      additionalProperties: false
      required: [conversationId, clientId, kind]
      properties:
        conversationId: {type: string, format: uuid}
        clientId: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/MessageKind'}
        body:
          x-go-type-skip-optional-pointer: true
          description: At most 10,000 characters, or 1,600 in a text to a customer. A caption for an attachment.
          type: string
        attachmentKeys:
          x-go-type-skip-optional-pointer: true
          description: Exactly one key from uploadFile for the kinds image, file and audio; otherwise none.
          type: array
          items: {type: string, format: uuid}
        albumId: {type: string, format: uuid}
        durationSec:
          description: Required for audio; 0 to 300.
          type: integer
        waveform:
          x-go-type-skip-optional-pointer: true
          description: For audio; at most 64 levels from 0 to 100.
          type: array
          items: {type: integer}
        mentionedUserIds:
          x-go-name: MentionedUserIDs
          x-go-type-skip-optional-pointer: true
          description: Ids that are not active members are dropped.
          type: array
          items: {type: string, format: uuid}
        replyToMessageId: {type: string, format: uuid}
    EditMessageRequest:
      type: object
      additionalProperties: false
      required: [body]
      properties:
        body: {type: string}
        mentionedUserIds:
          x-go-name: MentionedUserIDs
          x-go-type-skip-optional-pointer: true
          type: array
          items: {type: string, format: uuid}
    SetReactionRequest:
      type: object
      additionalProperties: false
      required: [emoji, isSelected]
      properties:
        emoji: {type: string, minLength: 1, maxLength: 16}
        isSelected: {type: boolean}
    MessageSendError:
      type: object
      required: [code, message, isRetryable]
      properties:
        code: {type: string}
        message: {type: string}
        isRetryable:
          description: True for a fault of the server. A refused message is not resent automatically.
          type: boolean
    MessageStatusEvent:
      description: Payload of the server event `message:status`, sent to the sending socket after commit or refusal.
      type: object
      required: [conversationId, clientId, status]
      properties:
        conversationId: {type: string, format: uuid}
        clientId: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/MessageStatus'}
        message: {$ref: '#/components/schemas/Message'}
        error: {$ref: '#/components/schemas/MessageSendError'}
    PushTokenRequest:
      type: object
      additionalProperties: false
      required: [pushToken]
      properties:
        pushToken: {type: string, minLength: 16, maxLength: 512}
    NotificationPreferences:
      type: object
      required: [calls, chats, texts, previews]
      properties:
        calls: {type: boolean, description: Missed calls and voicemail. Ringing is not affected.}
        chats: {type: boolean, description: 'Direct chats, groups and channels.'}
        texts: {type: boolean, description: SMS threads and their internal comments.}
        previews: {type: boolean, description: Whether a notification carries the message's content.}
    NotificationPreferencesUpdate:
      type: object
      additionalProperties: false
      properties:
        calls: {type: boolean}
        chats: {type: boolean}
        texts: {type: boolean}
        previews: {type: boolean}
    NotificationCategory:
      type: string
      enum: [message, mention, missed_call, voicemail]
    Notification:
      description: Payload of `notification:new`. It has either `message` or `callId`.
      type: object
      required: [category, occurredAt, sender]
      properties:
        category: {$ref: '#/components/schemas/NotificationCategory'}
        occurredAt: {type: string, format: date-time}
        sender: {$ref: '#/components/schemas/NotificationSender'}
        message: {$ref: '#/components/schemas/NotificationMessage'}
        callId: {type: string, format: uuid}
    NotificationSender:
      description: A colleague or an outside party. The app resolves the name from its own contacts.
      type: object
      properties:
        userId: {type: string, format: uuid}
        e164: {type: string, x-go-type-skip-optional-pointer: true}
        name: {type: string, description: The caller name., x-go-type-skip-optional-pointer: true}
    NotificationMessage:
      type: object
      required: [id, sequenceNumber, conversationId, conversationType, conversationTitle]
      properties:
        id: {type: string, format: uuid}
        sequenceNumber: {type: integer, format: int64}
        conversationId: {type: string, format: uuid}
        conversationType: {$ref: '#/components/schemas/ConversationType'}
        conversationTitle: {type: string}
        preview: {$ref: '#/components/schemas/NotificationPreview'}
    NotificationPreview:
      description: Absent when the user has turned previews off.
      type: object
      required: [kind, body]
      properties:
        kind: {$ref: '#/components/schemas/MessageKind'}
        body: {type: string, description: The first 200 characters.}
        attachmentName: {type: string, x-go-type-skip-optional-pointer: true}
    NotificationList:
      type: object
      required: [notifications, checkedAt]
      properties:
        notifications:
          type: array
          items: {$ref: '#/components/schemas/Notification'}
        checkedAt: {type: string, format: date-time, description: The next request's `since`.}
    SearchType:
      type: string
      enum: [messages, files, calls, contacts]
    MessageSummary:
      type: object
      required: [id, conversationId, conversationType, sequenceNumber, kind, body, fileName, sentAt]
      properties:
        id: {type: string, format: uuid}
        conversationId: {type: string, format: uuid}
        conversationType: {$ref: '#/components/schemas/ConversationType'}
        sequenceNumber: {type: integer, format: int64}
        senderUserId: {type: string, format: uuid}
        senderNumber: {type: string}
        kind: {$ref: '#/components/schemas/MessageKind'}
        body: {type: string}
        fileName: {type: string}
        sentAt: {type: string, format: date-time}
    TranscriptMatch:
      description: The first matching line of a transcript.
      type: object
      required: [startMs, text]
      properties:
        startMs: {type: integer}
        text: {type: string}
    CallMatch:
      type: object
      required: [call]
      properties:
        call: {$ref: '#/components/schemas/CallRecord'}
        transcriptMatch: {$ref: '#/components/schemas/TranscriptMatch'}
    ContactSearchSection:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Contact'}}
        nextCursor: {type: string}
    MessageSearchSection:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/MessageSummary'}}
        nextCursor: {type: string}
    CallSearchSection:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/CallMatch'}}
        nextCursor: {type: string}
    SearchResults:
      type: object
      required: [contacts, messages, calls]
      properties:
        contacts: {$ref: '#/components/schemas/ContactSearchSection'}
        messages: {$ref: '#/components/schemas/MessageSearchSection'}
        calls: {$ref: '#/components/schemas/CallSearchSection'}
    PartyHistoryItem:
      description: Has either `call` or `message`.
      type: object
      properties:
        call: {$ref: '#/components/schemas/CallRecord'}
        message: {$ref: '#/components/schemas/MessageSummary'}
    PartyHistoryPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/PartyHistoryItem'}}
        nextCursor: {type: string}
    Transcript:
      type: object
      required: [id, callId, status, segments, summarySegments]
      properties:
        id: {type: string, format: uuid}
        callId: {type: string, format: uuid}
        status:
          $ref: '#/components/schemas/TranscriptStatus'
        segments:
          type: array
          description: In order of startMs.
          items:
            $ref: '#/components/schemas/TranscriptSegment'
        summary:
          type: string
          description: The text of summarySegments, one per line.
        summarySegments:
          type: array
          description: Up to five verbatim excerpts, in order of startMs.
          items:
            $ref: '#/components/schemas/TranscriptSegment'
    TranscriptStatus:
      type: string
      enum: [pending, ready, failed]
    TranscriptSegment:
      type: object
      required: [speaker, startMs, text]
      properties:
        speaker:
          type: string
          description: A colleague's name, an outside party's number, or "Private number".
        speakerUserId: {type: string, format: uuid}
        speakerNumber:
          type: string
          description: The number of an outside party, unless it was withheld.
        startMs:
          type: integer
          description: Time since the user joined the conversation.
        text: {type: string}
    TranscriptUpdateEvent:
      description: Data of the frame transcript:update, sent when a transcript becomes ready or fails.
      type: object
      required: [callId, transcriptId, status]
      properties:
        callId: {type: string, format: uuid}
        transcriptId: {type: string, format: uuid}
        status:
          $ref: '#/components/schemas/TranscriptStatus'
    CallerContext:
      type: object
      properties:
        kind:
          type: string
          enum: [call, text]
        occurredAt: {type: string, format: date-time}
        excerpt: {type: string, description: 'The text, or a line of the call''s summary if there is one.'}
        durationSec: {type: integer}
    UpdateVoicemailRequest:
      type: object
      additionalProperties: false
      required: [isHeard]
      properties:
        isHeard: {type: boolean}
    DoNotDisturb:
      type: object
      additionalProperties: false
      required: [isEnabled]
      properties:
        isEnabled: {type: boolean}
        until: {type: string, format: date-time, description: Absent means until it is turned off.}
    Reachability:
      description: Also the payload of `reachability:update`.
      type: object
      required: [doNotDisturb, ringsMobile, emailsMissedCalls]
      properties:
        doNotDisturb: {$ref: '#/components/schemas/DoNotDisturb'}
        mobileNumber: {type: string, description: The verified number in E.164.}
        ringsMobile: {type: boolean}
        emailsMissedCalls: {type: boolean, description: Covers missed calls and voicemail.}
        greetingDurationSec: {type: integer, description: Absent with the default greeting.}
    UpdateReachabilityRequest:
      type: object
      additionalProperties: false
      properties:
        doNotDisturb: {$ref: '#/components/schemas/DoNotDisturb'}
        ringsMobile: {type: boolean}
        emailsMissedCalls: {type: boolean}
    VerifyMobileRequest:
      type: object
      additionalProperties: false
      required: [number]
      properties:
        number: {type: string, minLength: 1, maxLength: 100}
    MobileVerification:
      type: object
      required: [e164, code]
      properties:
        e164: {type: string}
        code: {type: string}
    MobileVerificationResult:
      description: Payload of `mobile:verification`. Success also turns `ringsMobile` on.
      type: object
      required: [e164, isVerified]
      properties:
        e164: {type: string}
        isVerified: {type: boolean}
  parameters:
    CallId: {name: callId, in: path, required: true, schema: {type: string, format: uuid}}
    ConversationId:
      name: conversationId
      in: path
      required: true
      schema: {type: string, format: uuid}
    MessageId:
      name: messageId
      in: path
      required: true
      schema: {type: string, format: uuid}
    PartyUserId: {name: userId, in: query, description: A colleague., schema: {type: string, format: uuid}}
    PartyNumbers:
      name: numbers
      in: query
      description: The numbers of an outside party, in E.164.
      x-go-type-skip-optional-pointer: true
      schema: {type: array, maxItems: 20, items: {type: string, minLength: 1, maxLength: 60}}
    ResultCursor: {name: cursor, in: query, description: The `nextCursor` of the previous page., schema: {type: string, maxLength: 400}}
