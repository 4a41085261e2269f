import { reflowAlertText } from './alertText';

it.each([
  ['wrapped lines', 'Snow will\nfall tonight.', 'Snow will fall tonight.'],
  ['CRLF line ends', 'Snow will\r\nfall tonight.\r\n\r\n', 'Snow will fall tonight.'],
  [
    'a list',
    'Rivers...\n- Blue River at\nKenneth\n- Mill Creek',
    'Rivers...\n• Blue River at Kenneth\n• Mill Creek',
  ],
  ['a negative number', 'Wind chill of\n-30 tonight.', 'Wind chill of -30 tonight.'],
  [
    'an urgent instruction',
    'TAKE COVER NOW...Go to a\nbasement.',
    'TAKE COVER NOW...Go to a basement.',
  ],
  [
    'forecast periods',
    '.TODAY...Wind 25\nkt.\n.WED NIGHT...Calm.',
    '.TODAY...Wind 25 kt.\n.WED NIGHT...Calm.',
  ],
  ['a table', 'Fri   12.1\nSat   13.4', 'Fri   12.1\nSat   13.4'],
])('reflows %s', (_, text, expectedText) => {
  expect(reflowAlertText(text)).toEqual([{ label: null, text: expectedText }]);
});

it('separates a label from its paragraph', () => {
  expect(reflowAlertText('* WHAT...Heavy\nsnow.\n\nHAZARD...Ice.')).toEqual([
    { label: 'What', text: 'Heavy snow.' },
    { label: 'Hazard', text: 'Ice.' },
  ]);
});
