import { captures, readCode } from './app-files';
import { generateModuleSpecs } from './module-specs';

const MODULES = 'android/app/src/main/java/com/sitecairn/app/modules';

export function checkAndroidModules(app: string): string[] {
  const registry = readCode(app, `${MODULES}/SitecairnPackage.kt`);
  const application = readCode(app, `${MODULES}/../MainApplication.kt`);

  return generateModuleSpecs(app).flatMap(({ name, javaClass }) => {
    const path = `${MODULES}/${name}Module.kt`;
    const source = readCode(app, path);
    const isRegistered =
      application.includes('SitecairnPackage()') &&
      registry.includes(`Native${name}Spec.NAME to ::${name}Module`);
    const required = signaturesIn(javaClass, /abstract .* (\w+)\((.*)\);/g, /(\w+) \w+/g);
    const implemented = signaturesIn(source, /override fun (\w+)\(([^)]*)\)/g, /: (\w+)/g);

    return [
      ...(isRegistered ? [] : [`${path} is not registered with React Native.`]),
      ...required
        .filter((signature) => !implemented.includes(signature))
        .map((signature) => `${path} lacks ${signature}.`),
      ...captures(javaClass, /void (emit\w+)/g)
        .filter((emitter) => !source.includes(`${emitter}(`))
        .map((emitter) => `${path} never calls ${emitter}.`),
    ];
  });
}

/** As in `truncate(String, Double, Promise)`, for Java and Kotlin alike. */
function signaturesIn(source: string, method: RegExp, parameterType: RegExp): string[] {
  return [...source.matchAll(method)].map(([, name, parameters = '']) => {
    const types = captures(parameters, parameterType);
    const boxed = types.map((type) => type.charAt(0).toUpperCase() + type.slice(1));
    return `${name}(${boxed.join(', ')})`;
  });
}
