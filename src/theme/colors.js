export const colors = {
  // Surfaces, from the deepest up.
  black: '#000000',
  screen: '#0F0F11',
  well: '#121212',
  panel: '#161616',
  sheet: '#1A1A1A',
  card: '#1E1E1E',
  raised: '#2A2A2A',
  border: '#2A2A2A',
  outline: '#403F3F',

  selectedFill: '#3C3129',
  selectedBorder: '#C87D48',
  selectedText: '#FFD5A9',

  heading: '#FDF5E6',
  text: '#F2F2F2',
  secondary: '#A5A5A5',
  /** For marks and lines: too dim for text. */
  faint: '#6B6B6B',

  accent: '#FF6F02',
  accentEnd: '#FF7E85',
  onAccent: '#000000',
  ember: '#FD753F',
  button: '#FC6C14',
  buttonRim: '#A84D0C',
  buttonGlow: '#FFDBC5',

  good: '#48B16E',
  hot: '#FFC857',
  over: '#FB3836',
  /** `over`, lightened until it reads as text on a card. */
  danger: '#FF6B69',

  amber: '#FE954A',
  coral: '#FF7E85',
  teal: '#54B5BB',
  violet: '#A99BFF',
  lime: '#B5D96B',
  sky: '#6FB7FF',
  pink: '#FE9BF3',
};

const channelsOf = hex =>
  [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16));

/** Takes a `#RRGGBB` colour. */
export const withAlpha = (hex, alpha) =>
  `rgba(${channelsOf(hex).join(', ')}, ${alpha})`;

/** An opaque wash of a `#RRGGBB` colour over the dark ground, so that nothing shows through it. */
export const shade = (hex, share = 0.22) => {
  const ground = channelsOf(colors.well);
  const mixed = channelsOf(hex).map((channel, at) =>
    Math.round(ground[at] + (channel - ground[at]) * share),
  );
  return `rgb(${mixed.join(', ')})`;
};
