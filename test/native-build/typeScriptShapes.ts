import path from 'node:path';
import ts from 'typescript';
import { PROJECT_ROOT } from './expoCli';

const SOURCE_FILES = [
  'src/core/snapshot.ts',
  'src/core/watchAction.ts',
  'modules/extension-link/index.ts',
  'modules/store-billing/index.ts',
].map((file) => path.join(PROJECT_ROOT, file));

/** Unions that Swift passes on without interpreting, and so declares as `String` or `Int`. */
const PASS_THROUGH_FIELDS = [
  'doseUnit',
  'severity',
  'sideEffectType',
  'site',
  'suggestedSite',
  'weightUnit',
];

const { config } = ts.readConfigFile(path.join(PROJECT_ROOT, 'tsconfig.json'), ts.sys.readFile);
const { options } = ts.parseJsonConfigFileContent(config, ts.sys, PROJECT_ROOT);
const program = ts.createProgram(SOURCE_FILES, options);
const checker = program.getTypeChecker();

function findExportedType(name) {
  const symbol = SOURCE_FILES.flatMap((file) =>
    checker.getExportsOfModule(checker.getSymbolAtLocation(program.getSourceFile(file))),
  ).find((exportedSymbol) => exportedSymbol.name === name);
  if (!symbol) throw new Error(`no file of SOURCE_FILES exports the type ${name}`);
  return checker.getDeclaredTypeOfSymbol(symbol);
}

function toShape(type, isPassThrough = false) {
  if (type.flags & ts.TypeFlags.Void) return 'void';
  const nonNullableType = type.getNonNullableType();
  if (nonNullableType !== type) return { optional: toShape(nonNullableType, isPassThrough) };
  if (checker.isArrayType(type)) return { array: toShape(checker.getTypeArguments(type)[0]) };
  if (type.flags & ts.TypeFlags.Object) {
    const fields = type
      .getProperties()
      .map((property) => [
        property.name,
        toShape(checker.getTypeOfSymbol(property), PASS_THROUGH_FIELDS.includes(property.name)),
      ]);
    return { fields: Object.fromEntries(fields) };
  }

  const members = type.isUnion() ? type.types : [type];
  if (!isPassThrough && members.every((member) => member.isStringLiteral()))
    return { cases: members.map(({ value }) => value).sort() };
  return checker.typeToString(checker.getBaseTypeOfLiteralType(type));
}

export function getTypeScriptShape(name) {
  return toShape(findExportedType(name));
}

export function getTypeScriptVariantShapes(unionName) {
  return findExportedType(unionName).types.map((variant) => toShape(variant));
}

function toMethodShape(method) {
  const [signature] = checker.getTypeOfSymbol(method).getCallSignatures();
  return {
    parameters: signature.parameters.map((symbol) => toShape(checker.getTypeOfSymbol(symbol))),
    result: toShape(checker.getAwaitedType(signature.getReturnType())),
  };
}

/** The events and functions that the interface of a native module declares. */
export function getTypeScriptModuleShape(interfaceName) {
  const methods = findExportedType(interfaceName).getProperties();
  const { addListener, ...functions } = Object.fromEntries(
    methods.map((method) => [method.name, toMethodShape(method)]),
  );
  return { events: addListener?.parameters[0].cases ?? [], functions };
}
