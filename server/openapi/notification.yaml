paths:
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
components:
  schemas:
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
