/** Downloads the WAV file at an API path once per cacheKey, and resolves to its local URI. */
export const downloadAudio = ({services, session}, path, cacheKey) => {
  const {serverUrl, token} = session.getState();
  return services.fileSystem.downloadFile({
    url: serverUrl + path,
    token,
    cacheKey,
    name: 'audio.wav',
  });
};
