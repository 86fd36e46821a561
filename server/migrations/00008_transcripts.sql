-- +goose Up
-- One transcript per history row. It holds only what user_id was present for, so ownership is the whole
-- visibility rule. call_id has no foreign key, because the history row may be written later.
CREATE TABLE transcripts (
    id              uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    call_id         uuid NOT NULL UNIQUE,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status          text NOT NULL CHECK (status IN ('pending', 'ready', 'failed')),
    -- The text of the segments with is_in_summary.
    summary         text,
    -- The origin of start_ms.
    started_at      timestamptz NOT NULL
);
CREATE INDEX transcripts_user_id_started_at_idx ON transcripts (user_id, started_at DESC);

CREATE TABLE transcript_segments (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    transcript_id   uuid NOT NULL REFERENCES transcripts ON DELETE CASCADE,
    -- NULL for an outside party, whose speaker_number is empty if it was withheld.
    speaker_user_id uuid REFERENCES users ON DELETE SET NULL,
    speaker_number  text NOT NULL,
    start_ms        integer NOT NULL CHECK (start_ms >= 0),
    text            text NOT NULL,
    is_in_summary   boolean NOT NULL DEFAULT false,
    search_vector   tsvector NOT NULL
);
CREATE INDEX transcript_segments_transcript_id_idx ON transcript_segments (transcript_id, start_ms);

-- One speaker's audio over a period in which the same parties were present. The row is the transcription
-- job, and is deleted with the encrypted blob of the same id once the job ends.
CREATE TABLE transcript_recordings (
    id              uuid PRIMARY KEY,
    organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
    speaker_user_id uuid REFERENCES users ON DELETE SET NULL,
    speaker_number  text NOT NULL,
    started_at      timestamptz NOT NULL,
    format          text NOT NULL CHECK (format IN ('frames', 'wav')),
    attempt_count   integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL
);
CREATE INDEX transcript_recordings_next_attempt_at_idx ON transcript_recordings (next_attempt_at);

-- The transcripts that receive a recording's segments.
CREATE TABLE transcript_recording_targets (
    recording_id  uuid NOT NULL REFERENCES transcript_recordings ON DELETE CASCADE,
    transcript_id uuid NOT NULL REFERENCES transcripts ON DELETE CASCADE,
    PRIMARY KEY (recording_id, transcript_id)
);
CREATE INDEX transcript_recording_targets_transcript_id_idx ON transcript_recording_targets (transcript_id);

-- +goose Down
DROP TABLE transcript_recording_targets, transcript_recordings, transcript_segments, transcripts;
