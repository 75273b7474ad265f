import { readServerAddress } from './serverAddress';

test.each([
  ['notes.example.com', 'https://notes.example.com'],
  [' HTTPS://Notes.Example.com:8443/sign-in?x#y ', 'https://notes.example.com:8443'],
  ['localhost:4827', 'http://localhost:4827'],
  ['http://127.0.0.1:4827/', 'http://127.0.0.1:4827'],
  ['https://localhost', 'https://localhost'],
  ['[::1]:4827', 'http://[::1]:4827'],
])('%s is %s', (typed, origin) => expect(readServerAddress(typed)).toEqual({ origin }));

test.each([
  ['', /Enter/],
  ['http://notes.example.com', /must begin with https/],
  ['http://localhost.example.com', /must begin with https/],
  ['http://192.0.2.1:4827', /must begin with https/],
  ['http://localhost@example.com', /like/],
  ['ada@example.com', /like/],
  ['ftp://example.com', /like/],
  ['example.com:99999', /like/],
  ['my server', /like/],
])('"%s" is refused', (typed, problem) =>
  expect(readServerAddress(typed).problem).toMatch(problem),
);
