import {getWordFitScale} from './getWordFitScale';

const LAYOUT = {fontSize: 16, lineWidth: 240};

test('allows 200% for a text of short words', () => {
  expect(getWordFitScale('Anne-Marie Reed', LAYOUT)).toBe(2);
});

test('limits the scale to the one at which the longest word fits', () => {
  expect(
    getWordFitScale('Maximiliane Featherstonehaugh-Ortega', LAYOUT),
  ).toBeCloseTo(1.49);
});

test('allows 200% for a word that fits at no scale', () => {
  expect(getWordFitScale('a'.repeat(60), LAYOUT)).toBe(2);
});
