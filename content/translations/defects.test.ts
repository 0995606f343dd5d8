import { describeDefects } from './defects';

const CLEAN_AYAH = { text: 'A whole ayah?', notes: '<b>One</b> &amp; two\n\tthree' };

test('a whole translation has no defects', () => {
  expect(describeDefects([CLEAN_AYAH])).toEqual([]);
});

test.each([
  ['empty ayah', { text: '.' }],
  ['a heading in place of the ayah', { text: '<b> Fifth section </b>' }],
  ['control character', { text: 'a\u0092b' }],
  ['control character', { notes: 'a\ufffdb' }],
  ['broken entity', { text: 'a\u07e6#2468; b' }],
  ['broken entity', { text: 'a?480; b' }],
  ['broken entity', { notes: 'a &qout; b' }],
])('reports "%s" for %j', (description, fields) => {
  expect(describeDefects([CLEAN_AYAH, { ...CLEAN_AYAH, ...fields }])).toEqual([
    `${description}: 1 (1:2)`,
  ]);
});
