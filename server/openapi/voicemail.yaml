paths:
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
        Calls the number, where the user enters the returned code on the keypad. The result arrives as
        `mobile:verification`. Errors: invalid_number, outside_calls_unavailable, destination_not_allowed,
        too_many_calls, rate_limited.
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
  schemas:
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
