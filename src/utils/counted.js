/** "1 bar", "3 bars". */
export const counted = (count, thing) =>
  `${count.toLocaleString('en-US')} ${thing}${count === 1 ? '' : 's'}`;
