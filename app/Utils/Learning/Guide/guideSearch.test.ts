import { getGuideContent } from './guideContent';
import { findExcerpt, lookUpText, searchGuide } from './guideSearch';
import { getGroupSectionId, SECTION_IDS_BY_KIND } from './reportGroupSections';

const content = getGuideContent();

const getTerms = ({ glossary }) => glossary.map(({ term }) => term);

it.each([
  ['bkn', 'Broken'],
  ['ovc008', 'Overcast'],
  [' DEW  point ', 'Dew point'],
  ['dewpoint', 'Dew point'],
  ['ceil', 'Ceiling'],
  ['RA', 'Rain'],
  ['$', 'Maintenance indicator'],
  ['Lapse rate', 'Lapse rate'],
  ['occluded', 'Occluded front'],
  ['occlusion', 'Occluded front'],
  ['icing', 'Icing'],
  ['IC', 'Ice crystals'],
  ['what is virga?', 'Virga'],
  ['hurricane', 'Tropical cyclone'],
  ['cyclone', 'Tropical cyclone'],
])('ranks the term for %j first', (query, expectedTerm) => {
  expect(getTerms(searchGuide(content, query))[0]).toBe(expectedTerm);
});

it.each([
  ['Tornadoes', 'Tornado'],
  ['fronts', 'Front'],
  ['warm fronts', 'Warm front'],
  ['air masses', 'Air mass'],
  ['advisories', 'Advisory'],
  ['gusting', 'Gust'],
  ['iced', 'Icing'],
  ['foggy', 'Fog'],
  ['hazy', 'Haze'],
  ['METARs', 'METAR'],
  ['pireps', 'PIREP'],
])('ranks the term for the inflected query %j first', (query, expectedTerm) => {
  expect(getTerms(searchGuide(content, query))[0]).toBe(expectedTerm);
});

it('finds the same sections for a plural as for its singular', () => {
  const { sections } = searchGuide(content, 'Tornadoes');

  expect(sections).toContainEqual(expect.objectContaining({ id: 'stormTypes' }));
  expect(sections).toEqual(searchGuide(content, 'tornado').sections);
});

it('does not match the stem of a query as a prefix', () => {
  // The stem "mil" is a prefix of "millibar" in the definition.
  expect(getTerms(searchGuide(content, 'miles'))).not.toContain('Hectopascal');
});

it('finds a section by a word of its text', () => {
  expect(searchGuide(content, 'magnus').sections).toMatchObject([{ id: 'humidity' }]);
});

it.each([
  ['sentence', 'virga', 'Virga or a ring of dust may be the only sign.'],
  ['table row', 'duration', 'Duration: Seldom more than 15 minutes'],
])('uses the matching %s as the excerpt', (_, query, expectedExcerpt) => {
  const section = content.sections.find(({ id }) => id === 'microburst');

  expect(findExcerpt(section, query)).toBe(expectedExcerpt);
});

it('uses the first sentence as the excerpt when only the title matches', () => {
  const section = { title: 'Altimetry', text: 'Set 29.92 inHg. Then climb.' };

  expect(findExcerpt(section, 'altimetry')).toBe('Set 29.92 inHg.');
});

it.each(['zeppelin', '(*'])('finds nothing for %j', (query) => {
  expect(searchGuide(content, query)).toEqual({ glossary: [], sections: [] });
});

it.each([
  ['-TSRA BKN040CB', ['Broken', 'Cumulonimbus', 'Rain', 'Thunderstorm']],
  ['Are low ceilings a training risk at KBRO?', ['Ceiling']],
])('looks up the terms in %j', (text, expectedTerms) => {
  expect(getTerms(lookUpText(content, { text }))).toEqual(expectedTerms);
});

it.each(Object.entries(SECTION_IDS_BY_KIND))('has one section for a %s group', (_, sectionId) => {
  expect(lookUpText(content, { text: '', sectionId }).sections).toHaveLength(1);
});

it('has no section for an unrecognized group kind', () => {
  expect(getGroupSectionId({ kind: 'future_kind', section: 'body' })).toBeUndefined();
});
