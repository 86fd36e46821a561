const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;

/** Returns the message to show under an email field, or null when email may be sent. */
export const validateEmail = email => {
  if (email.trim() === '') {
    return 'Enter your email.';
  }
  return EMAIL_PATTERN.test(email.trim())
    ? null
    : 'Enter an email like name@company.com.';
};
