import { dependencies } from '../../../package.json';
import notices from './notices.json';

it('lists every dependency (run `npm run licenses:generate` after adding one)', () => {
  const listedNames = notices.packages.map(({ name }) => name);

  expect(Object.keys(dependencies).filter((name) => !listedNames.includes(name))).toEqual([]);
});
