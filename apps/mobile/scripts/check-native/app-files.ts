import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DOMParser } from '@xmldom/xmldom';

const BUILD_OUTPUT = /^(build|Pods|\..+)$/;

interface AppPackage {
  dependencies: Record<string, string>;
  codegenConfig: {
    name: string;
    jsSrcsDir: string;
    android: { javaPackageName: string };
    ios: { modulesProvider: Record<string, string> };
  };
}

export function readText(app: string, path: string): string {
  return readFileSync(join(app, path), 'utf8');
}

/** Without whole-line comments, so that code which is commented out does not count. */
export function readCode(app: string, path: string): string {
  return readText(app, path).replace(/^\s*(\/\/.*|\/\*[\s\S]*?\*\/)/gm, '');
}

export function readPackage(app: string): AppPackage {
  return JSON.parse(readText(app, 'package.json')) as AppPackage;
}

export function readXml(app: string, path: string): Element {
  const errorHandler = (_level: string, message: string): never => {
    throw new Error(`${path} is not well-formed: ${message}`);
  };
  return new DOMParser({ errorHandler }).parseFromString(readText(app, path), 'text/xml')
    .documentElement;
}

export function elementsIn(parent: Element, tag: string): Element[] {
  return Array.from(parent.getElementsByTagName(tag));
}

/** Paths from the app's folder. A folder that matches, as an asset catalog may, counts as a file. */
export function listFiles(app: string, folder: string, name: RegExp): string[] {
  return readdirSync(join(app, folder), { withFileTypes: true }).flatMap((entry) => {
    const path = `${folder}/${entry.name}`;
    if (name.test(entry.name)) return [path];
    return entry.isDirectory() && !BUILD_OUTPUT.test(entry.name) ? listFiles(app, path, name) : [];
  });
}

/** The first group of each match. */
export function captures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? '');
}
