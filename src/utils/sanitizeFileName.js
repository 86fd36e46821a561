/** Replaces the characters that a file system or a file URL treats as syntax. */
export const sanitizeFileName = name =>
  name.replace(/[/\\:*?"<>|#%\p{Cc}]|^\.+/gu, '_');
