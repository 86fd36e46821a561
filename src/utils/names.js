/** Returns the first letters of the first and last word, or '' when name has no letter. */
export const getInitials = name => {
  const letters = name
    .normalize('NFC')
    .split(/\s+/)
    .map(word => word.match(/\p{L}/u)?.[0])
    .filter(Boolean);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase();
};

/** Returns the first word of a name. A formatted phone number is returned whole. */
export const getFirstName = name =>
  getInitials(name) ? name.trim().split(/\s+/)[0] : name;
