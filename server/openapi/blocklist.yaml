paths:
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
components:
  schemas:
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
