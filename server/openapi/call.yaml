paths:
  /calls:
    post:
      operationId: startCall
      summary: Call a colleague or a number, or start a conference
      description: >-
        Holds the device's active call. Repeating an `id` returns that call. Several targets, or a
        conversation with several other members, start a conference that the caller organizes.
        Errors: invalid_number, emergency_number, unknown_extension, cannot_call_self, invalid_caller_id,
        outside_calls_unavailable, destination_not_allowed, too_many_calls, conference_full.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/StartCallRequest'}
      responses:
        '201':
          description: The call after the command.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CallSnapshot'}
        default: {$ref: '#/components/responses/Error'}
    get:
      operationId: listCalls
      summary: List the user's ended calls, newest first
      parameters:
        - {name: before, in: query, description: The `nextCursor` of the previous page., schema: {type: string, format: uuid}}
        - {name: limit, in: query, schema: {type: integer, minimum: 1, maximum: 100}}
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CallHistoryPage'}
        default: {$ref: '#/components/responses/Error'}
  /calls/{callId}:
    parameters:
      - $ref: '#/components/parameters/CallId'
    get:
      operationId: getCall
      summary: Get one history row
      responses:
        '200':
          description: The row.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CallRecord'}
        default: {$ref: '#/components/responses/Error'}
  /missed-calls/seen:
    post:
      operationId: markMissedCallsSeen
      summary: Clear the missed-call badge on all devices
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /calls/{callId}/answer:
    parameters:
      - $ref: '#/components/parameters/CallId'
    post:
      operationId: answerCall
      x-survives-database-outage: true
      summary: Answer on this device
      description: >-
        Holds the device's active call. The loser of a race gets call_not_found or invalid_call_state.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AnswerCallRequest'}
      responses:
        '200':
          description: The call after the command.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CallSnapshot'}
        default: {$ref: '#/components/responses/Error'}
  /calls/{callId}/end:
    parameters:
      - $ref: '#/components/parameters/CallId'
    post:
      operationId: endCall
      x-survives-database-outage: true
      summary: Decline, cancel, hang up or leave
      description: >-
        Does nothing when the call has ended or is on another device.
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /calls/{callId}/controls:
    parameters:
      - $ref: '#/components/parameters/CallId'
    patch:
      operationId: updateCallControls
      x-survives-database-outage: true
      summary: Change hold, mute or video
      description: >-
        Resuming holds the device's other active call.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CallControlsRequest'}
      responses:
        '200':
          description: The call after the command.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CallSnapshot'}
        default: {$ref: '#/components/responses/Error'}
  /calls/{callId}/digits:
    parameters:
      - $ref: '#/components/parameters/CallId'
    post:
      operationId: sendCallDigits
      x-survives-database-outage: true
      summary: Send DTMF digits to the outside parties
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CallDigitsRequest'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /calls/{callId}/transfer:
    parameters:
      - $ref: '#/components/parameters/CallId'
    post:
      operationId: transferCall
      summary: Transfer the other party
      description: >-
        Ends this call, and the consultation call if there is one, with the reason `transferred`. If the
        target does not answer, a new call rings with `returnReason`. Errors: those of startCall,
        invalid_call_state, already_in_call, and target_unavailable (do-not-disturb), which leaves the call as it was.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TransferCallRequest'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /calls/{callId}/park:
    parameters:
      - $ref: '#/components/parameters/CallId'
    post:
      operationId: parkCall
      summary: Park the other party in the lowest free slot
      description: >-
        Ends this call with the reason `parked`. Errors: no_free_park_slot, invalid_call_state.
      responses:
        '200':
          description: The slot.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ParkSlot'}
        default: {$ref: '#/components/responses/Error'}
  /parked-calls/{callId}/retrieve:
    parameters:
      - $ref: '#/components/parameters/CallId'
    post:
      operationId: retrieveParkedCall
      summary: Take a parked call on this device
      description: >-
        `callId` is that of the ParkSlot. Errors: call_already_retrieved, and call_not_found once the parked party has
        hung up.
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
  /calls/{callId}/participants:
    parameters:
      - $ref: '#/components/parameters/CallId'
    post:
      operationId: inviteCallParticipants
      summary: Invite people, which makes the call a conference
      description: >-
        In a conference only the organizer invites. Errors: those of startCall, not_organizer, already_in_call,
        target_unavailable.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InviteParticipantsRequest'}
      responses:
        '200':
          description: The call after the command.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CallSnapshot'}
        default: {$ref: '#/components/responses/Error'}
  /calls/{callId}/participants/{participantId}:
    parameters:
      - $ref: '#/components/parameters/CallId'
      - {name: participantId, in: path, required: true, schema: {type: string, format: uuid}}
    delete:
      operationId: removeCallParticipant
      x-survives-database-outage: true
      summary: Remove a participant or cancel an invitation
      description: >-
        Errors: not_organizer.
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /calls/{callId}/merge:
    parameters:
      - $ref: '#/components/parameters/CallId'
    post:
      operationId: mergeCalls
      x-survives-database-outage: true
      summary: Merge the device's other call into this one
      description: >-
        The other call ends with the reason `merged`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MergeCallsRequest'}
      responses:
        '200':
          description: The call after the command.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CallSnapshot'}
        default: {$ref: '#/components/responses/Error'}
  /calls/{callId}/end-for-all:
    parameters:
      - $ref: '#/components/parameters/CallId'
    post:
      operationId: endConference
      x-survives-database-outage: true
      summary: End the conference for every participant
      description: >-
        Errors: not_organizer.
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Error'}
  /presence:
    get:
      operationId: listPresence
      summary: List the presence of the colleagues who are not offline
      responses:
        '200':
          description: The list.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PresenceList'}
        default: {$ref: '#/components/responses/Error'}
components:
  parameters:
    CallId: {name: callId, in: path, required: true, schema: {type: string, format: uuid}}
  schemas:
    CallTarget:
      description: Exactly one of the properties.
      type: object
      additionalProperties: false
      minProperties: 1
      maxProperties: 1
      properties:
        userId: {type: string, format: uuid}
        number: {type: string, minLength: 1, maxLength: 100, description: An extension or an outside number as typed.}
    StartCallRequest:
      description: Either `targets` or `conversationId`.
      type: object
      additionalProperties: false
      required: [id]
      properties:
        id: {type: string, format: uuid, description: Chosen by the app.}
        targets: {type: array, minItems: 1, maxItems: 49, items: {$ref: '#/components/schemas/CallTarget'}}
        conversationId: {type: string, format: uuid, description: A direct or group chat whose members are called.}
        callerId: {type: string, maxLength: 16, description: One of the user's company numbers. The default is the first.}
        isVideoEnabled: {type: boolean}
    NewCallRequest:
      type: object
      additionalProperties: false
      required: [id]
      properties:
        id: {type: string, format: uuid, description: 'The id of the new call, chosen by the app.'}
    AnswerCallRequest:
      type: object
      additionalProperties: false
      properties:
        isVideoEnabled: {type: boolean}
    CallControlsRequest:
      type: object
      additionalProperties: false
      properties:
        isHeld: {type: boolean}
        isMuted: {type: boolean}
        isVideoEnabled: {type: boolean}
    CallDigitsRequest:
      type: object
      additionalProperties: false
      required: [digits]
      properties:
        digits: {type: string, pattern: '^[0-9*#]{1,32}$'}
    TransferCallRequest:
      description: Exactly one of the properties. `target` is a blind transfer, `consultationCallId` an attended one.
      type: object
      additionalProperties: false
      minProperties: 1
      maxProperties: 1
      properties:
        target: {$ref: '#/components/schemas/CallTarget'}
        consultationCallId: {type: string, format: uuid, description: The device's other call. It may still be ringing.}
    InviteParticipantsRequest:
      type: object
      additionalProperties: false
      required: [targets]
      properties:
        targets: {type: array, minItems: 1, maxItems: 49, items: {$ref: '#/components/schemas/CallTarget'}}
    MergeCallsRequest:
      type: object
      additionalProperties: false
      required: [otherCallId]
      properties:
        otherCallId: {type: string, format: uuid}
    CallParty:
      description: >-
        A colleague (`userId`, `name`, `extension`) or an outside party (`e164`, absent when withheld;
        `name` is the carrier's caller name). The app prefers the user's own contact name.
      type: object
      properties:
        userId: {type: string, format: uuid}
        name: {type: string}
        extension: {type: string}
        e164: {type: string}
    CallState:
      description: '`held`: this user holds the call. `parked`: this user was parked by a colleague.'
      type: string
      enum: [ringing, active, held, parked, ended]
    CallDirection:
      description: Only an ended call is `missed`.
      type: string
      enum: [in, out, missed]
    CallPurpose:
      description: '`voicemail`: this user is leaving a message. `greeting`: this user is recording a greeting.'
      type: string
      enum: [conversation, voicemail, greeting]
    CallReturnReason:
      type: string
      enum: [transfer_failed, park_timeout]
    CallEndReason:
      type: string
      enum:
        - hung_up
        - remote_hung_up
        - canceled
        - declined
        - no_answer
        - busy
        - do_not_disturb
        - answered_elsewhere
        - answered_on_mobile
        - transferred
        - parked
        - merged
        - removed
        - conference_ended
        - connection_lost
        - remote_connection_lost
        - number_not_found
        - rejected
        - carrier_unavailable
        - encryption_refused
        - duration_limit
        - signed_out
        - server_restart
    CallParticipant:
      type: object
      required: [id, party, isRinging, isOrganizer, isMuted, isHolding, isReconnecting, isVideoEnabled]
      properties:
        id: {type: string, format: uuid, description: Equal to the snapshot's `id` for the user's own entry.}
        party: {$ref: '#/components/schemas/CallParty'}
        isRinging: {type: boolean}
        isOrganizer: {type: boolean}
        isMuted: {type: boolean}
        isHolding: {type: boolean, description: This participant has put the call on hold.}
        isReconnecting: {type: boolean}
        isVideoEnabled: {type: boolean}
    CallSnapshot:
      description: >-
        Payload of `call:incoming` and `call:state`. The app keeps the highest `version` per `id`, also of an
        ended call. After the answer only the answering device receives snapshots; the user's other devices
        receive one that ends with `answered_elsewhere`.
      type: object
      required:
        [id, version, state, direction, purpose, remote, extension, participants, isConference, isVideo, isTranscribing, startedAt]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        state: {$ref: '#/components/schemas/CallState'}
        direction: {$ref: '#/components/schemas/CallDirection'}
        purpose: {$ref: '#/components/schemas/CallPurpose'}
        remote: {$ref: '#/components/schemas/CallParty'}
        extension: {type: string, description: 'The user''s extension that was dialed, or that placed the call.'}
        lineLabel: {type: string, description: 'The dialed company number''s label, else the extension''s department.'}
        callerIdUsed: {type: string}
        participants:
          description: Everyone in the call or invited to it in order of joining, the user included. Empty once ended.
          type: array
          items: {$ref: '#/components/schemas/CallParticipant'}
        isConference: {type: boolean}
        isVideo: {type: boolean, description: At least one participant has video on.}
        isTranscribing: {type: boolean}
        transferredBy: {$ref: '#/components/schemas/CallParty'}
        returnReason: {$ref: '#/components/schemas/CallReturnReason'}
        startedAt: {type: string, format: date-time}
        answeredAt: {type: string, format: date-time}
        ringTimeoutMs: {type: integer, description: 'While ringing: the time left when the snapshot was made.'}
        endReason: {$ref: '#/components/schemas/CallEndReason'}
    CallList:
      description: >-
        Payload of `call:list`, the reply to the app's `call:sync`, which has no data. A call of the app that
        is not listed has ended. Outstanding offers are sent again after it. A node that takes over the calls
        sends an empty list unasked.
      type: object
      required: [calls, parkSlots]
      properties:
        calls: {type: array, items: {$ref: '#/components/schemas/CallSnapshot'}}
        parkSlots: {type: array, items: {$ref: '#/components/schemas/ParkSlot'}}
    CallIceServer:
      type: object
      required: [urls]
      properties:
        urls: {type: array, items: {type: string}}
        username: {type: string}
        credential: {type: string}
    CallOffer:
      description: >-
        Payload of `call:offer`. The SDP holds all of the server's candidates, so the app answers at once and
        sends none. A new `connectionId` requires a new peer connection. A repeated `offerId` gets the same answer.
      type: object
      required: [callId, connectionId, offerId, sdp, iceServers]
      properties:
        callId: {type: string, format: uuid}
        connectionId: {type: string, format: uuid}
        offerId: {type: integer}
        sdp: {type: string}
        iceServers: {type: array, items: {$ref: '#/components/schemas/CallIceServer'}}
    CallAnswer:
      description: Payload of the app's `call:answer`.
      type: object
      required: [callId, connectionId, offerId, sdp]
      properties:
        callId: {type: string, format: uuid}
        connectionId: {type: string, format: uuid}
        offerId: {type: integer}
        sdp: {type: string}
    CallReconnect:
      description: Payload of the app's `call:reconnect`, which asks for an offer with an ICE restart.
      type: object
      required: [callId]
      properties:
        callId: {type: string, format: uuid}
        isNewConnection: {type: boolean, description: 'The app has no peer connection for the call, as after a relaunch.'}
    CallVideoSlot:
      type: object
      required: [mid, participantId]
      properties:
        mid: {type: string, description: The receiving transceiver.}
        participantId: {type: string, format: uuid}
    CallMedia:
      description: Payload of `call:media`, sent when the speakers or the video sources change.
      type: object
      required: [callId, speakingParticipantIds, videoSlots]
      properties:
        callId: {type: string, format: uuid}
        speakingParticipantIds: {type: array, items: {type: string, format: uuid}}
        videoSlots: {type: array, items: {$ref: '#/components/schemas/CallVideoSlot'}}
    ParkSlot:
      type: object
      required: [slot, callId, party, parkedBy, parkedAt]
      properties:
        slot: {type: integer, minimum: 1, maximum: 10}
        callId: {type: string, format: uuid}
        party: {$ref: '#/components/schemas/CallParty'}
        parkedBy: {$ref: '#/components/schemas/CallParty'}
        parkedAt: {type: string, format: date-time}
    ParkUpdate:
      description: Payload of `park:update`. It lists every occupied slot.
      type: object
      required: [parkSlots]
      properties:
        parkSlots: {type: array, items: {$ref: '#/components/schemas/ParkSlot'}}
    CallVoicemail:
      type: object
      required: [durationSec, isHeard]
      properties:
        durationSec: {type: integer}
        isHeard: {type: boolean}
    CallRecord:
      description: One history row.
      type: object
      required:
        [id, userId, direction, state, remote, remoteNumber, extension, participants, startedAt, durationSec, isAnswered, isConference, isVideo]
      properties:
        id: {type: string, format: uuid}
        userId: {type: string, format: uuid}
        extensionId: {type: string, format: uuid}
        extension: {type: string}
        direction: {$ref: '#/components/schemas/CallDirection'}
        state: {$ref: '#/components/schemas/CallState'}
        remote: {$ref: '#/components/schemas/CallParty'}
        remoteNumber: {type: string, description: 'E.164, an extension, or empty when withheld.'}
        callerIdUsed: {type: string}
        participants: {type: array, description: The others in a conference., items: {$ref: '#/components/schemas/CallParty'}}
        startedAt: {type: string, format: date-time}
        durationSec: {type: integer}
        isAnswered: {type: boolean}
        isConference: {type: boolean}
        isVideo: {type: boolean}
        endReason: {$ref: '#/components/schemas/CallEndReason'}
        transcriptId: {type: string, format: uuid}
        voicemail: {$ref: '#/components/schemas/CallVoicemail'}
    CallHistoryPage:
      type: object
      required: [calls, unseenMissedCount]
      properties:
        calls: {type: array, items: {$ref: '#/components/schemas/CallRecord'}}
        nextCursor: {type: string, format: uuid}
        unseenMissedCount: {type: integer}
    CallHistoryUpdate:
      description: Payload of `call:history`, sent when a row is added or changed, or the badge is cleared.
      type: object
      required: [unseenMissedCount]
      properties:
        call: {$ref: '#/components/schemas/CallRecord'}
        unseenMissedCount: {type: integer}
    PresenceStatus:
      type: string
      enum: [available, on_call, do_not_disturb, offline]
    Presence:
      type: object
      required: [userId, status]
      properties:
        userId: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/PresenceStatus'}
    PresenceUpdate:
      description: Payload of `presence:update`, which batches an organization's changes.
      type: object
      required: [presence, requiresReload]
      properties:
        presence: {type: array, items: {$ref: '#/components/schemas/Presence'}}
        requiresReload: {type: boolean, description: Too many users changed to list them. The app calls listPresence.}
    PresenceList:
      type: object
      required: [presence]
      properties:
        presence: {type: array, items: {$ref: '#/components/schemas/Presence'}}
