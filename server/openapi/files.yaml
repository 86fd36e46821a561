paths:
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
components:
  schemas:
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
