paths:
  /calls/{callId}/transcript:
    get:
      operationId: getTranscript
      summary: Get the transcript of one of the user's calls or voicemails
      description: It holds only what was said while the user was present. Anyone else gets 404.
      parameters:
        - name: callId
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: The transcript. It has segments only when its status is ready.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transcript'
        default:
          $ref: '#/components/responses/Error'
components:
  schemas:
    Transcript:
      type: object
      required: [id, callId, status, segments, summarySegments]
      properties:
        id: {type: string, format: uuid}
        callId: {type: string, format: uuid}
        status:
          $ref: '#/components/schemas/TranscriptStatus'
        segments:
          type: array
          description: In order of startMs.
          items:
            $ref: '#/components/schemas/TranscriptSegment'
        summary:
          type: string
          description: The text of summarySegments, one per line.
        summarySegments:
          type: array
          description: Up to five verbatim excerpts, in order of startMs.
          items:
            $ref: '#/components/schemas/TranscriptSegment'
    TranscriptStatus:
      type: string
      enum: [pending, ready, failed]
    TranscriptSegment:
      type: object
      required: [speaker, startMs, text]
      properties:
        speaker:
          type: string
          description: A colleague's name, an outside party's number, or "Private number".
        speakerUserId: {type: string, format: uuid}
        speakerNumber:
          type: string
          description: The number of an outside party, unless it was withheld.
        startMs:
          type: integer
          description: Time since the user joined the conversation.
        text: {type: string}
    TranscriptUpdateEvent:
      description: Data of the frame transcript:update, sent when a transcript becomes ready or fails.
      type: object
      required: [callId, transcriptId, status]
      properties:
        callId: {type: string, format: uuid}
        transcriptId: {type: string, format: uuid}
        status:
          $ref: '#/components/schemas/TranscriptStatus'
