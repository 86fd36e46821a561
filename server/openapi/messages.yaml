paths:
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
components:
  parameters:
    MessageId:
      name: messageId
      in: path
      required: true
      schema: {type: string, format: uuid}
  schemas:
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
