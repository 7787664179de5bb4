/** "840 KB", "12.4 MB", "1.2 GB", in the thousands that iOS and browsers count in. */
export const formatBytes = bytes => {
  if (bytes < 1e6) {
    return `${Math.ceil(bytes / 1e3)} KB`;
  }
  return bytes < 1e9
    ? `${(bytes / 1e6).toFixed(1)} MB`
    : `${(bytes / 1e9).toFixed(1)} GB`;
};
