export const RINGTONES = [
  {id: 'marimba', name: 'Marimba'},
  {id: 'chime', name: 'Chime'},
  {id: 'desk', name: 'Desk phone'},
  {id: 'pulse', name: 'Pulse'},
  {id: 'ripple', name: 'Ripple'},
];

/** Returns the ringtone with ringtoneId, or the first one when this build lacks it. */
export const getRingtone = ringtoneId =>
  RINGTONES.find(ringtone => ringtone.id === ringtoneId) ?? RINGTONES[0];

/** Returns the name, without extension, of the bundled file in assets/ringtones. */
export const getRingtoneResourceName = ringtoneId =>
  `ringtone_${getRingtone(ringtoneId).id}`;
