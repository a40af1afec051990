import { readFileSync } from 'node:fs';
import { strings } from '../strings';

test('PRIVACY.md has the same text as the Privacy screen', () => {
  const { title, sections } = strings.legal.privacy;
  const expectedSections = sections.map(({ heading, body }) => `## ${heading}\n\n${body}\n`);
  expect(readFileSync('PRIVACY.md', 'utf8')).toBe([`# ${title}\n`, ...expectedSections].join('\n'));
});
