import { captures, listFiles, readCode, readPackage } from './app-files';
import { generateModuleSpecs, type ModuleSpec } from './module-specs';

const MODULES = 'ios/Sitecairn/Modules';
/** In Swift, each constant has a method of its own instead. */
const CONSTANT_GETTERS = ['getConstants', 'constantsToExport'];

/** Follows each method from its spec, through the Objective-C++ module, to Swift. */
export function checkIosModules(app: string): string[] {
  const header = readCode(app, `${MODULES}/SwiftModules.h`);
  return [
    ...generateModuleSpecs(app).flatMap((spec) => checkModule(app, spec, header)),
    ...checkSwiftHeader(app, header),
  ];
}

function checkModule(app: string, { name, objcHeader }: ModuleSpec, header: string): string[] {
  const path = `${MODULES}/${name}Module.mm`;
  const source = readCode(app, path);
  const provider = readPackage(app).codegenConfig.ios.modulesProvider[`Native${name}`];
  const implemented = signaturesIn(source, `@implementation ${provider}`);
  if (implemented.length === 0) return [`package.json does not register the class in ${path}.`];

  const required = signaturesIn(objcHeader, `@protocol Native${name}Spec`);
  const constants = captures(objcHeader, /RCTRequired<.+> (\w+);/g);
  const inSwift = signaturesIn(header, `@interface SCN${name}`).map(methodName);
  return [
    ...required
      .filter((signature) => !implemented.includes(signature))
      .map((signature) => `${path} lacks ${signature}.`),
    ...[...required.map(methodName), ...constants]
      .filter((method) => !CONSTANT_GETTERS.includes(method) && !inSwift.includes(method))
      .map((method) => `SwiftModules.h lacks ${method} of SCN${name}.`),
    ...captures(objcHeader, /\(void\)(emit\w+)/g)
      .filter((emitter) => !source.includes(emitter))
      .map((emitter) => `${path} never calls ${emitter}.`),
  ];
}

/** No compiler holds this header against the Swift classes that it describes. */
function checkSwiftHeader(app: string, header: string): string[] {
  const sources = listFiles(app, MODULES, /\.swift$/).map((path) => readCode(app, path));

  return captures(header, /@interface (\w+)/g).flatMap((className) => {
    const swift = sources.find((source) => source.includes(`@objc(${className})`)) ?? '';
    const exposed = [...swift.matchAll(/@objc\(([\w:]+)\)\s+(static )?(?:func|init)/g)].map(
      ([, selector, isStatic]) => `${isStatic ? '+' : '-'}${selector}`,
    );
    return signaturesIn(header, `@interface ${className}`)
      .map(selectorOf)
      .filter((selector) => !exposed.includes(selector))
      .map((selector) => `The Swift class ${className} lacks ${selector}.`);
  });
}

/** The methods between `opening` and its `@end`, each on one line. */
function signaturesIn(source: string, opening: string): string[] {
  const block = new RegExp(`${opening}\\b[\\s\\S]*?@end`).exec(source)?.[0] ?? '';
  return captures(block, /^([-+] [^;{]+)/gm).map((text) => text.replace(/\s+/g, ' ').trim());
}

function methodName(signature: string): string {
  return /\)(\w+)/.exec(signature)?.[1] ?? '';
}

/** As in `-start:reply:`. */
function selectorOf(signature: string): string {
  return `${signature[0]}${captures(signature, /(\w+:)\(/g).join('') || methodName(signature)}`;
}
