import { readFileSync } from 'node:fs';

import { dependencies } from '../../../package.json';
import notices from './notices.generated.json';

it('lists every dependency (run `npm run licenses:generate` after adding one)', () => {
  const listedNames = notices.packages.map(({ name }) => name);

  expect(Object.keys(dependencies).filter((name) => !listedNames.includes(name))).toEqual([]);
});

it('reproduces the license file of a package from its paragraphs', () => {
  const expectedWords = readFileSync('node_modules/react/LICENSE', 'utf8').match(/\S+/g);
  const { paragraphIndexes } = notices.packages.find(({ name }) => name === 'react');

  const words = paragraphIndexes.flatMap((index) => notices.paragraphs[index].split(' '));

  expect(words).toEqual(expectedWords);
});
