paths:
  /search:
    get:
      operationId: search
      summary: Search messages, file names, calls, transcripts and contacts
      description: >-
        Every word of `query` must start a word of the item, ignoring case and accents. Without `type`, each section
        holds its first 5 matches; with it, that section holds a page of 30. A person or date filter excludes contacts.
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
components:
  parameters:
    PartyUserId: {name: userId, in: query, description: A colleague., schema: {type: string, format: uuid}}
    PartyNumbers:
      name: numbers
      in: query
      description: The numbers of an outside party, in E.164.
      x-go-type-skip-optional-pointer: true
      schema: {type: array, maxItems: 20, items: {type: string, minLength: 1, maxLength: 60}}
    ResultCursor: {name: cursor, in: query, description: The `nextCursor` of the previous page., schema: {type: string, maxLength: 400}}
  schemas:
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
