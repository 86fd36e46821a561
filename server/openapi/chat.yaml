paths:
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
components:
  parameters:
    ConversationId:
      name: conversationId
      in: path
      required: true
      schema: {type: string, format: uuid}
  schemas:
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
