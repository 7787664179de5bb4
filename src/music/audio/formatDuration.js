/** Minutes and seconds: "0:04.2", or "2:40" with no decimals. */
export const formatDuration = (seconds, {decimals = 1} = {}) => {
  const rounded = Math.round(seconds * 10 ** decimals) / 10 ** decimals;
  const rest = rounded % 60;
  return `${Math.floor(rounded / 60)}:${rest < 10 ? '0' : ''}${rest.toFixed(decimals)}`;
};
