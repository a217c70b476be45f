import { getInitials } from './getInitials';

test.each([
  ['Maya Chen', 'MC'],
  [' ana  de la cruz ', 'AC'],
  ['Cher', 'C'],
  ['𠮷田 Ken', '𠮷K'],
])('getInitials(%j) is %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
