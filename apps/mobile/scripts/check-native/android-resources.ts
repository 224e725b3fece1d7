import { basename, dirname } from 'node:path';
import { captures, elementsIn, listFiles, readCode, readXml } from './app-files';

/** Each resource that a module names is its own, or the common module's. */
export function checkAndroidResources(app: string): string[] {
  return ['app', 'common', 'wear'].flatMap((module) => {
    const own = resourcesOf(app, module);
    const visible = [...own, ...resourcesOf(app, 'common')];

    return listFiles(app, `android/${module}/src`, /\.(kt|xml)$/).flatMap((path) => {
      const source = readCode(app, path);
      const inXml = captures(source, /[">]@(\w+\/\w+)/g);
      // A module's R class holds only its own resources.
      const inKotlin = captures(source, /\bR\.(\w+\.\w+)/g).map((name) => name.replace('.', '/'));
      return [
        ...inXml.filter((name) => !visible.includes(name)),
        ...inKotlin.filter((name) => !own.includes(name)),
      ].map((name) => `${path} uses ${name}, which does not exist.`);
    });
  });
}

/** As in `drawable/mark`. */
function resourcesOf(app: string, module: string): string[] {
  return listFiles(app, `android/${module}/src/main/res`, /\.xml$/).flatMap((path) => {
    const root = readXml(app, path);
    const type = basename(dirname(path)).replace(/-.*/, '');
    if (type === 'values') {
      return elementsIn(root, '*').map(
        (value) =>
          `${value.tagName.replace('string-array', 'array')}/${value.getAttribute('name')}`,
      );
    }
    return [`${type}/${basename(path, '.xml')}`, ...captures(readCode(app, path), /@\+(id\/\w+)/g)];
  });
}
