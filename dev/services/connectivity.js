export const connectivity = {
  subscribe: listener => {
    const handleChange = () => listener({isConnected: navigator.onLine});
    const subscription = new AbortController();
    window.addEventListener('online', handleChange, {
      signal: subscription.signal,
    });
    window.addEventListener('offline', handleChange, {
      signal: subscription.signal,
    });
    handleChange();
    return () => subscription.abort();
  },
};
