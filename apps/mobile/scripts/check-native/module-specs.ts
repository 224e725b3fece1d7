import { basename, join } from 'node:path';
import { allGenerators } from '@react-native/codegen/lib/generators/RNCodegen';
import { TypeScriptParser } from '@react-native/codegen/lib/parsers/typescript/parser';
import { listFiles, readPackage } from './app-files';

/** What React Native's codegen makes of one declaration in specs/. */
export interface ModuleSpec {
  /** Without the `Native` that the declaration's name begins with. */
  name: string;
  objcHeader: string;
  javaClass: string;
}

export function generateModuleSpecs(app: string): ModuleSpec[] {
  const { name: library, jsSrcsDir, android } = readPackage(app).codegenConfig;

  return listFiles(app, jsSrcsDir, /^Native\w+\.ts$/).map((path) => {
    const schema = new TypeScriptParser().parseFile(join(app, path));
    const generate = (
      generator: typeof allGenerators.generateModuleObjCpp,
      ending: string,
    ): string => {
      const files = [...generator(library, schema, android.javaPackageName, true)];
      const file = files.find(([name]) => name.endsWith(ending));
      if (!file) throw new Error(`Codegen made no ${ending} file of ${path}.`);
      return file[1];
    };
    return {
      name: basename(path, '.ts').replace('Native', ''),
      objcHeader: generate(allGenerators.generateModuleObjCpp, '.h'),
      javaClass: generate(allGenerators.generateModuleJavaSpec, '.java'),
    };
  });
}
