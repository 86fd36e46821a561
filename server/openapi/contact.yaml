paths:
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
        At most 20 MiB and 50,000 rows.
        Errors: import_too_large, import_too_many_rows, import_format_unknown.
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
components:
  schemas:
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
        With `invalid_number` and `invalid_email` the contact is imported and the value moves to its notes.
        With `truncated` it is imported up to the field limits. Every other reason skips the row.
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
