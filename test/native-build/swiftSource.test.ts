import { darkColors, lightColors } from '@/design/tokens';
import { strings } from '@/i18n/strings';
import { listSwiftFiles, parseSwift, readSwiftFile, SWIFT_FILES } from './swiftSource';

/** The parser represents a missing token as a zero-width leaf, not as an ERROR node. */
function findSyntaxErrorLines(node) {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node.range().start.line + 1] : node.children().flatMap(findSyntaxErrorLines);
}

test.each(SWIFT_FILES)('%s has no syntax error', (file) => {
  expect(findSyntaxErrorLines(parseSwift(readSwiftFile(file)))).toEqual([]);
});

test.each(['struct A { let b: Int', 'let a = f(1', 'func (a: Int) {}'])(
  'the syntax check rejects `%s`',
  (source) => {
    expect(findSyntaxErrorLines(parseSwift(source))).not.toEqual([]);
  },
);

test('no target calls an API that would require a privacy manifest', () => {
  const requiredReasonApis =
    /UserDefaults|AppStorage|creationDate|modificationDate|systemUptime|mach_absolute_time|volume\w+Capacity|system(Free)?Size|activeInputModes/i;

  const callers = listSwiftFiles('targets').filter((file) =>
    requiredReasonApis.test(readSwiftFile(file)),
  );

  expect(callers).toEqual([]);
});

test('the Swift palette has the values of the design tokens', () => {
  const declarations = readSwiftFile('targets/_shared/Palette.swift').match(/static let .*/g);
  const expectedDeclarations = Object.keys(lightColors).map((name) =>
    `static let ${name} = makeColor(light: ${lightColors[name]}, dark: ${darkColors[name]})`.replaceAll(
      '#',
      '0x',
    ),
  );

  expect(expectedDeclarations).toEqual(expect.arrayContaining(declarations));
});

test('the Swift "No data" notice has the text of the string catalog', () => {
  const source = readSwiftFile('targets/_shared/Notice.swift');

  expect(source).toContain(`headline: "${strings.snapshot.noData.headline}"`);
  expect(source).toContain(`detail: "${strings.snapshot.noData.detail}"`);
});

test('the phone and the watch have identical copies of the backup exclusion', () => {
  expect(readSwiftFile('modules/extension-link/ios/Data+PrivateFile.swift')).toBe(
    readSwiftFile('targets/watch/Data+PrivateFile.swift'),
  );
});
