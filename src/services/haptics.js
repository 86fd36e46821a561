import {trigger} from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  keypad: 'impactLight',
};

export const haptics = {
  /** @param {'selection'|'impact'|'keypad'} kind */
  triggerFeedback: (kind = 'impact') => trigger(FEEDBACK_TYPES[kind]),
};
