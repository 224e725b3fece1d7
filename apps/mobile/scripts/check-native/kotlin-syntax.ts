import { listFiles } from './app-files';
import { run } from './programs';

export async function checkKotlinSyntax(app: string): Promise<string[]> {
  await run(app, 'ktlint', ['--relative', ...listFiles(app, 'android', /\.kt$/)]);
  return [];
}
