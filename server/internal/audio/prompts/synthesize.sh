#!/usr/bin/env bash
# Rewrites the prompts in this directory. Needs flite, whose slt voice writes 16 kHz mono WAV.
set -euo pipefail
cd "$(dirname "$0")"

synthesize_prompt() {
  flite -voice slt -t "$2" -o "$1.wav"
}

synthesize_prompt voicemail_greeting 'The person you called is not available. Please leave a message after the tone.'
synthesize_prompt record_greeting 'Record your greeting after the tone.'
synthesize_prompt transcription_notice 'This call is recorded and transcribed.'
synthesize_prompt press_one_to_accept 'You have a Ring well call. Press one to accept it.'
synthesize_prompt goodbye 'Goodbye.'
synthesize_prompt enter_verification_code 'This is Ring well. Enter the code shown in the app, on your keypad.'
