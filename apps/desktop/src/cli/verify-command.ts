import { verifyFolder } from '../verify/verify-folder';
import { counted, say } from './terminal';
import { folderFrom } from './typed-input';

export async function verifyCommand(typedFolder: string): Promise<void> {
  const { intact, findings } = await verifyFolder(folderFrom(typedFolder));
  for (const { kind, path, detail } of findings) {
    say(`${kind.padEnd(10)}  ${path}${detail ? `: ${detail}` : ''}`);
  }
  if (findings.length === 0)
    return say(`Verified: ${counted(intact, 'file')}, each matching its digest.`);
  say(`Not verified: ${counted(findings.length, 'problem')}; ${counted(intact, 'file')} intact.`);
  process.exitCode = 1;
}
