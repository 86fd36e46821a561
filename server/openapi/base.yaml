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
