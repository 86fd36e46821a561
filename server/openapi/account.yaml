paths:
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
components:
  schemas:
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
