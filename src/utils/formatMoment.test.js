import {formatMoment} from './formatMoment';

const NOW = new Date(2027, 2, 1, 0, 30);
const textFor = (...parts) =>
  formatMoment(new Date(...parts).toISOString(), NOW);

test('days are told apart by the calendar, not by hours gone', () => {
  expect(textFor(2027, 2, 1, 0, 5)).toMatch(/^Today, /);
  expect(textFor(2027, 1, 28, 23, 55)).toBe('Yesterday');
});

test('the year is named only when it is not this one', () => {
  expect(textFor(2027, 0, 4)).not.toContain('2027');
  expect(textFor(2026, 11, 28)).toContain('2026');
});
