export const callErrorMessages = {
  already_in_call: 'That person is already in this call.',
  call_already_retrieved: 'Someone else has already picked up that call.',
  call_media_failed: 'The call’s audio could not be started. Try again.',
  call_not_found: 'That call has ended.',
  calls_offline: 'Calls are unavailable until you reconnect.',
  camera_unavailable: 'The camera could not be started.',
  cannot_call_self: 'That is your own extension.',
  conference_full: 'A conference can have up to 50 people.',
  destination_not_allowed:
    'Your organization doesn’t allow calls to this number. Ask your provider to enable it.',
  emergency_number: 'Use your phone’s own dialer for emergency numbers.',
  invalid_call_state: 'That isn’t possible at this point in the call.',
  invalid_caller_id: 'You can no longer call from that number. Choose another.',
  invalid_number: 'Enter a full number with its area code.',
  mobile_not_verified: 'Verify your mobile number first.',
  no_free_park_slot: 'No free park slot',
  not_organizer: 'Only the organizer can do that.',
  outside_calls_unavailable:
    'Outside calls are not set up for your organization.',
  target_unavailable: 'That person can’t take this call right now.',
  too_many_calls: 'Too many calls are in progress. End one and try again.',
  unknown_extension: 'Nobody has that extension.',
};
