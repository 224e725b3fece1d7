import { existsSync } from 'node:fs';
import { join, posix } from 'node:path';
import { parse } from '@bacons/xcode/json';
import { listFiles, readText } from './app-files';

/** The fields that are read here, of any object in the project. Lists hold other objects' ids. */
interface ProjectObject {
  name?: string;
  path?: string;
  mainGroup?: string;
  fileRef?: string;
  children?: string[];
  targets?: string[];
  buildPhases?: string[];
  files?: string[];
}

const BUILT = /\.(swift|mm|xcassets|storyboard|xcprivacy|ttf)$/;

const TARGETS = [
  {
    name: 'Sitecairn',
    folders: ['ios/Sitecairn', 'ios/Shared', 'src/assets/fonts'],
    embeds: ['ios/SitecairnWatch.app'],
  },
  { name: 'SitecairnWatch', folders: ['ios/SitecairnWatch', 'ios/Shared'], embeds: [] },
];

export function checkXcodeProject(app: string): string[] {
  const membersByTarget = readMembers(readText(app, 'ios/Sitecairn.xcodeproj/project.pbxproj'));

  return TARGETS.flatMap(({ name, folders, embeds }) => {
    const members = membersByTarget.get(name) ?? [];
    const expected = [...folders.flatMap((folder) => listFiles(app, folder, BUILT)), ...embeds];
    // CocoaPods adds members of its own, from outside these folders.
    const ours = members.filter((path) => folders.some((folder) => path.startsWith(`${folder}/`)));
    return [
      ...expected
        .filter((path) => !members.includes(path))
        .map((path) => `${path} is not a member of the target ${name}.`),
      ...ours
        .filter((path) => !existsSync(join(app, path)))
        .map((path) => `The target ${name} lists ${path}, which does not exist.`),
    ];
  });
}

function readMembers(text: string): Map<string | undefined, string[]> {
  const { objects, rootObject } = parse(text);
  const find = (id = ''): ProjectObject => {
    const object = objects?.[id];
    if (!object) throw new Error(`The Xcode project refers to ${id}, which it does not define.`);
    return object as ProjectObject;
  };

  const paths = new Map<string | undefined, string>();
  const walk = (id: string | undefined, folder: string): void => {
    const { path = '', children = [] } = find(id);
    paths.set(id, posix.join(folder, path));
    for (const child of children) walk(child, posix.join(folder, path));
  };
  const { mainGroup, targets = [] } = find(rootObject);
  walk(mainGroup, 'ios');

  return new Map(
    targets.map(find).map(({ name, buildPhases = [] }) => {
      const entries = buildPhases.flatMap((phase) => find(phase).files ?? []);
      return [name, entries.flatMap((entry) => paths.get(find(entry).fileRef) ?? [])];
    }),
  );
}
