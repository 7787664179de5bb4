/** Pieces of SVG path data. Joined, they draw thousands of shapes as one element. */

const px = value => Math.round(value * 10) / 10;

export const rectPath = (x, y, width, height) =>
  `M${px(x)} ${px(y)}h${px(width)}v${px(height)}h${-px(width)}z`;

/** A shape too small for its corners is drawn square. */
export const roundedRectPath = (x, y, width, height, r) => {
  if (Math.min(width, height) < r * 2) {
    return rectPath(x, y, width, height);
  }
  const across = px(width - r * 2);
  const down = px(height - r * 2);
  const corner = `a${r} ${r} 0 0 1`;
  return (
    `M${px(x + r)} ${px(y)}h${across}${corner} ${r} ${r}v${down}${corner} ${-r} ${r}` +
    `h${-across}${corner} ${-r} ${-r}v${-down}${corner} ${r} ${-r}z`
  );
};

export const dotPath = (x, y, r) =>
  `M${px(x - r)} ${px(y)}a${r} ${r} 0 1 1 0 0.1z`;

export const levelPath = (x, y, length) => `M${px(x)} ${px(y)}h${px(length)}`;

export const uprightPath = (x, top, bottom) =>
  `M${px(x)} ${px(top)}V${px(bottom)}`;

/** Through a list of `[x, y]`. */
export const linePath = points =>
  points.map(([x, y], at) => `${at ? 'L' : 'M'}${px(x)} ${px(y)}`).join('');
