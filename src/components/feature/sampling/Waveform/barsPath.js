const BAR_PITCH = 3;

export const BAR_STROKE = {strokeWidth: 1.8, strokeLinecap: 'round'};

export const barCount = width => Math.round(width / BAR_PITCH);

/** An SVG path of upright bars about the middle, to be drawn with `BAR_STROKE`. */
export const barsPath = (columns, {width, height, gain = 1}) => {
  const pitch = width / columns.length;
  return columns
    .map((peak, column) => {
      if (peak === null) {
        return '';
      }
      const length = Math.max(
        Math.min(peak * gain, 1) * (height - BAR_STROKE.strokeWidth),
        0.1,
      );
      const [x, y] = [(column + 0.5) * pitch, (height - length) / 2];
      return `M${x.toFixed(1)} ${y.toFixed(1)}v${length.toFixed(1)}`;
    })
    .join('');
};
