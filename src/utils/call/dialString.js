import {classifyNumber} from '../phoneNumber';

/** Returns what the keypad would hold for pasted text, or '' when it is no number. */
export const extractDialString = (text, region) => {
  const {kind, number, postDialDigits} = classifyNumber(text ?? '', region);
  return kind === 'invalid' ? '' : number + (postDialDigits ?? '');
};
