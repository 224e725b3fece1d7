import { expect, test } from 'vitest';
import { projectFrom, serverFrom } from '../typed-input';

test.each([
  [' HTTPS://Relay.Example.com/ ', 'https://relay.example.com'],
  ['https://example.com/sitecairn//', 'https://example.com/sitecairn'],
  ['relay.example.com:8443', 'https://relay.example.com:8443'],
  ['localhost:8787/', 'http://localhost:8787'],
  ['localhost.example.com', 'https://localhost.example.com'],
])('the server "%s" is %s', (typed, url) => {
  expect(serverFrom(typed)).toBe(url);
});

test.each(['', 'ftp://example.com', 'not a host'])('the server "%s" is refused', (typed) => {
  expect(() => serverFrom(typed)).toThrow('must look like https://host');
});

const projects = [
  { id: 'a1', name: 'Café Süd' },
  { id: 'b2', name: 'Résumé' },
  { id: 'c3', name: 'Resume' },
];

test.each([
  ['  cafe   SUD ', 'a1'],
  ['A1', 'a1'],
  ['Résumé'.normalize('NFD'), 'b2'],
  ['Resume', 'c3'],
])('the project "%s" is %s', (typed, id) => {
  expect(projectFrom(typed, projects).id).toBe(id);
});

test('a name that fits several projects, or only part of one, picks none', () => {
  expect(() => projectFrom('resume', projects)).toThrow('b2, c3');
  expect(() => projectFrom('cafe', projects)).toThrow('No project is called');
});
