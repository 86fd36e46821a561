export const accountErrorMessages = {
  unauthorized: 'You’ve been signed out. Sign in again to continue.',
  plan_lapsed: 'Your organization has no active plan',
  invalid_credentials: 'That email and password don’t match.',
  invalid_code: 'Code invalid or expired',
  qr_code_not_found: 'There’s no QR code in that image.',
  sso_not_configured:
    'That way of signing in isn’t set up here. Use your email and password.',
  sso_failed: 'That sign-in didn’t finish. Please try again.',
  invalid_id_token: 'We couldn’t verify that account. Please try again.',
  unknown_identity:
    'That account isn’t linked to Ringwell. Use your work account, or ask your administrator.',
  invalid_server_url: 'Enter an address like ringwell.example.com.',
  insecure_server_url: 'The address must start with https://.',
  server_not_found: 'No Ringwell server answered at that address.',
};
