/** An SVG path of upright bars about the middle, to be stroked `barWidth` wide with round ends. */
export const barsPath = (columns, {width, height, barWidth, gain}) => {
  const pitch = width / columns.length;
  return columns
    .map((peak, column) => {
      if (peak === null) {
        return '';
      }
      const length = Math.max(
        Math.min(peak * gain, 1) * (height - barWidth),
        0.1,
      );
      const [x, y] = [(column + 0.5) * pitch, (height - length) / 2];
      return `M${x.toFixed(1)} ${y.toFixed(1)}v${length.toFixed(1)}`;
    })
    .join('');
};
