import { splitByScript } from './scripts';

it.each([
  ['word', ['word']],
  ['also θα γράψουν, θα γράψουνε', ['also ', 'θα γράψουν, θα γράψουνε']],
  ['ἡμερᾳ for ἡμέρᾳ.', ['ἡμερᾳ', ' for ', 'ἡμέρᾳ', '.']],
])('splits "%s" where the script changes', (text, expected) => {
  expect(splitByScript(text)).toEqual(expected);
});
