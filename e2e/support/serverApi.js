const getServerUrl = () => process.env.E2E_SERVER_URL;

/**
 * Sends a request to the server, as user when given, and resolves to the JSON response.
 * body is a JSON value or FormData. Rejects on any status outside 2xx.
 */
const requestServer = async (method, path, {user, body} = {}) => {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(getServerUrl() + path, {
    method,
    headers: {
      ...(isJson && {'Content-Type': 'application/json'}),
      ...(user && {Authorization: `Bearer ${user.token}`}),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : null;
};

const DEFAULT_USERS = [
  {name: 'Rosa Alvarez', department: 'Front desk', extensions: ['100']},
  {name: 'Ben Okafor', department: 'Sales', extensions: ['201']},
  {name: 'Mei Tanaka', department: 'Sales', extensions: ['202']},
];

/** Provisions an organization for one test. Its users default to Rosa, Ben and Mei, in that order. */
const createOrganization = options =>
  requestServer('POST', '/dev/organizations', {
    body: {name: 'Northwind', users: DEFAULT_USERS, ...options},
  });

module.exports = {createOrganization, getServerUrl, requestServer};
