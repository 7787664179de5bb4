const TIME = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
});
const DAY = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
});
const DAY_AND_YEAR = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

const isDaysBefore = (date, days, now) =>
  date.toDateString() ===
  new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() - days,
  ).toDateString();

/** An ISO time in as few words as tell it apart: "Today, 21:14", "Yesterday", "4 Jan", "28 Dec 2026". */
export const formatMoment = (isoTime, now = new Date()) => {
  const date = new Date(isoTime);
  if (isDaysBefore(date, 0, now)) {
    return `Today, ${TIME.format(date)}`;
  }
  if (isDaysBefore(date, 1, now)) {
    return 'Yesterday';
  }
  return (date.getFullYear() === now.getFullYear() ? DAY : DAY_AND_YEAR).format(
    date,
  );
};
