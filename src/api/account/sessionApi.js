export const createSessionApi = client => ({
  signIn: async credentials =>
    (await client.post('/auth/login', credentials)).data,
  signOut: async () => (await client.post('/auth/logout')).data,
  getUser: async () => (await client.get('/me')).data,
});
