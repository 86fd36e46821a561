const POLL_INTERVAL_MS = 500;

export const serverUrl = new URLSearchParams(location.search).get('server');

/** Resolves to the JSON response. Rejects with the server's message on any status outside 2xx. */
export const requestServer = async (method, path, body) => {
  const response = await fetch(serverUrl + path, {
    method,
    headers: body && {'Content-Type': 'application/json'},
    body: body && JSON.stringify(body),
  });
  const result = response.status === 204 ? null : await response.json();
  if (!response.ok) {
    throw new Error(result.message);
  }
  return result;
};

/** Runs poll for as long as the page is open, also after it has failed. */
export const startPolling = async poll => {
  try {
    await poll();
  } finally {
    setTimeout(() => startPolling(poll), POLL_INTERVAL_MS);
  }
};
