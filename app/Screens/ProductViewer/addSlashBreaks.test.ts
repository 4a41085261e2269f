import { addSlashBreaks } from './addSlashBreaks';

it('allows a line break only after a slash between two words', () => {
  expect(addSlashBreaks('Winds/Seas /today/')).toBe('Winds/\u200bSeas /today/');
});
