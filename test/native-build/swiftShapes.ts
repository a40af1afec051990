import { findSwiftType, getChildren } from './swiftSource';

// Describes Swift types in the same notation as typeScriptShapes.ts, so that they can be compared.

const PRIMITIVE_SHAPES = {
  Bool: 'boolean',
  Double: 'number',
  Instant: 'number',
  Int: 'number',
  Int64: 'number',
  String: 'string',
  Void: 'void',
};

export function listStoredProperties(typeName) {
  return getChildren(findSwiftType(typeName).field('body'), 'property_declaration')
    .filter((node) => !/\bstatic\b/.test(node.text()) && !node.field('computed_value'))
    .map((node) => ({
      name: node.field('name').text(),
      typeName: getChildren(node, 'type_annotation')[0].text().replace(/^:\s*/, ''),
      constantText: node.text().startsWith('let ') ? node.field('value')?.text() : undefined,
    }));
}

export function getSwiftShape(typeName) {
  if (typeName in PRIMITIVE_SHAPES) return PRIMITIVE_SHAPES[typeName];
  if (typeName.endsWith('?')) return { optional: getSwiftShape(typeName.slice(0, -1)) };
  if (typeName.startsWith('[')) return { array: getSwiftShape(typeName.slice(1, -1)) };

  const cases = getChildren(findSwiftType(typeName).field('body'), 'enum_entry')
    .flatMap((entry) =>
      entry
        .text()
        .replace(/^case /, '')
        .split(/,\s*/),
    )
    .sort();
  if (cases.length > 0) return { cases };

  const fields = listStoredProperties(typeName).map((property) => [
    property.name,
    property.constantText
      ? { cases: [JSON.parse(property.constantText)] }
      : getSwiftShape(property.typeName),
  ]);
  return { fields: Object.fromEntries(fields) };
}

function getClosureShape(call) {
  const signature = call.find({ rule: { kind: 'lambda_function_type' } });
  const getTrailingShape = (node) => getSwiftShape(node.children().at(-1).text());
  return {
    parameters: signature.findAll({ rule: { kind: 'lambda_parameter' } }).map(getTrailingShape),
    result: getTrailingShape(signature),
  };
}

/** The name, events and functions that an Expo module's `definition()` declares. */
export function getSwiftModuleShape(className) {
  const declaration = findSwiftType(className);
  const findCalls = (callee) =>
    declaration.findAll({ rule: { kind: 'call_expression', regex: `^${callee}\\(` } });
  const getFirstString = (call) => call.find({ rule: { kind: 'line_str_text' } }).text();
  return {
    name: getFirstString(findCalls('Name')[0]),
    events: findCalls('Events').map(getFirstString),
    sentEvents: findCalls('(self\\?\\.)?sendEvent').map(getFirstString),
    functions: Object.fromEntries(
      findCalls('AsyncFunction').map((call) => [getFirstString(call), getClosureShape(call)]),
    ),
  };
}
