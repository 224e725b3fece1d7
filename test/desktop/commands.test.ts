import { randomUUID } from 'node:crypto';
import { cpSync, existsSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { DAY, expectDayToHold } from '../harness/companion-files';
import { useOffices } from '../harness/companion-office';
import { LOST_REPLY } from '../harness/link';

const openOffice = useOffices();
type Office = Awaited<ReturnType<typeof openOffice>>;
type Computer = ReturnType<Office['newComputer']>;

const failure = (text: string) => ({ code: 1, stderr: expect.stringContaining(text) });

async function signIn({ api }: Office, computer: Computer, email: string, server = api.url) {
  const command = computer.start(['signin', '--server', server, '--email', email]);
  await expect.poll(() => command.output.stdout).toContain('code was sent');
  // The pipe stays open: the command has to end by itself.
  command.stdin.write(` ${api.latestCode(email).replace(/^.../, '$& ')}\r\n`);
  return command.exited;
}

describe('signing in', () => {
  test('it takes the address, server and code as people type them, and keeps the token private', async () => {
    const office = await openOffice();
    const computer = office.newComputer();
    const { email } = office.account;
    expect(await computer.run('list')).toMatchObject(failure('Sign in first'));

    const typed = ` ${email?.toUpperCase()} `;
    expect(await signIn(office, computer, typed, `${office.api.url}/`)).toMatchObject({ code: 0 });
    expect((await computer.run('list')).stdout).toContain(`as ${email} at ${office.api.url}.`);
    expect(statSync(computer.settingsFile).mode & 0o777).toBe(0o600);
    expect(statSync(computer.home).mode & 0o777).toBe(0o700);
  });

  test('a code that was mailed earlier can be piped in, and a wrong one stores nothing', async () => {
    const { api, newComputer } = await openOffice();
    const computer = newComputer();
    const email = `${randomUUID()}@example.com`;
    function pipe(text: string) {
      const command = computer.start(['signin', '--server', api.url, '--email', email]);
      command.stdin.end(text);
      return command.exited;
    }
    expect(await pipe('')).toMatchObject(failure('No code was given'));
    const code = api.latestCode(email);
    expect(await pipe('12345\n')).toMatchObject(failure('The code must be 6 digits'));
    expect(await pipe(code === '000000' ? '111111' : '000000')).toMatchObject(failure('wrong'));
    expect(existsSync(computer.settingsFile)).toBe(false);
    expect(await pipe(code)).toMatchObject({ code: 0 });
  });

  test('an ended sign-in says how to sign in again, and the projects are still there after', async () => {
    const office = await openOffice();
    const project = await office.addProject();
    const capture = await project.stage();
    await office.client.signOut();
    const email = office.account.email!;
    const advice = failure(
      `npm run desktop -- signin --server ${office.link.url} --email ${email}`,
    );
    expect(await office.run('collect')).toMatchObject(advice);
    expect(await office.run('list')).toMatchObject(advice);

    await signIn(office, office, email);
    await office.run('collect', '--once');
    expectDayToHold(project.dayFolder, [capture]);
  });

  test("another account on the same computer gets none of the first one's projects", async () => {
    const office = await openOffice();
    const project = await office.addProject();
    await signIn(office, office, `${randomUUID()}@example.com`);
    expect((await office.run('list')).stdout).toContain('No projects yet');
    expect(await office.run('collect', '--once')).toMatchObject(failure('No project has a folder'));
    await signIn(office, office, office.account.email!);
    expect((await office.run('list')).stdout).toContain(project.folder);
  });

  test('signing out revokes the token and forgets it', async () => {
    const office = await openOffice();
    expect(await office.run('signout')).toMatchObject({ code: 0 });
    await expect(office.client.getUser()).rejects.toMatchObject({ code: 'unauthorized' });
    expect(readFileSync(office.settingsFile, 'utf8')).not.toContain('token');
  });

  test('a Wi-Fi login page costs neither the sign-in nor a project', async () => {
    const office = await openOffice();
    await office.addProject();
    const settings = readFileSync(office.settingsFile);
    office.link.always(() => ({ pageStatus: 200 }));
    expect(await office.run('list')).toMatchObject(failure('login page'));
    expect(readFileSync(office.settingsFile)).toEqual(settings);
  });

  test.each([
    ['{"version":1,"sess', 'is damaged'],
    ['{"version":2}', 'is from a newer Sitecairn'],
  ])('settings that read %s are named and left alone', async (text, advice) => {
    const office = await openOffice();
    writeFileSync(office.settingsFile, text);
    expect(await office.run('add', '.')).toMatchObject(failure(`${office.settingsFile} ${advice}`));
    expect(readFileSync(office.settingsFile, 'utf8')).toBe(text);
  });
});

describe('projects', () => {
  test('a folder is one project however its path is typed', async () => {
    const office = await openOffice();
    const folder = join(office.root, 'Süd 工厂');
    for (const typed of ['Süd 工厂', './Süd 工厂/', '~/Süd 工厂', folder]) {
      expect((await office.run('add', typed)).stdout).toContain(join(folder, 'Site Media'));
    }
    const projects = await office.client.listProjects();
    expect(projects).toMatchObject([{ name: 'Süd 工厂' }]);

    await office.run('add', folder, '--name', ' South works ');
    expect(await office.client.listProjects()).toMatchObject([{ name: 'South works' }]);
    const capture = await office.stage(projects[0].id);
    await office.run('collect', '--once');
    expectDayToHold(join(folder, 'Site Media', DAY), [capture]);
  });

  test('a file, a path on an absent drive and an overlong name are refused', async () => {
    const office = await openOffice();
    expect(await office.run('add', office.settingsFile)).toMatchObject(failure('is a file'));
    expect(await office.run('add', 'USB/Harbour')).toMatchObject(failure('There is no folder'));
    expect(await office.run('add', 'new', '--name', 'x'.repeat(201))).toMatchObject(
      failure('at most 200 characters'),
    );
    expect(await office.client.listProjects()).toEqual([]);
    expect(['USB', 'new'].some((name) => existsSync(join(office.root, name)))).toBe(false);
  });

  test('adding again after a lost reply makes no second project', async () => {
    const office = await openOffice();
    void office.link.once(({ method }) => method === 'PUT', LOST_REPLY);
    expect(await office.run('add', 'Harbour')).toMatchObject({ code: 1 });
    expect(await office.run('add', 'Harbour')).toMatchObject({ code: 0 });
    expect(await office.client.listProjects()).toHaveLength(1);
  });

  test('folders that are added side by side are all kept', async () => {
    const office = await openOffice();
    const names = ['A', 'B', 'C', 'D'];
    await Promise.all(names.map((name) => office.run('add', name)));
    const { stdout } = await office.run('list');
    for (const name of names) expect(stdout).toContain(`${join(office.root, name)}\n`);
  });

  test('a copy of a project folder becomes a project of its own', async () => {
    const office = await openOffice();
    const original = await office.addProject('2026 audit');
    cpSync(original.folder, join(office.root, '2027 audit'), { recursive: true });
    await office.run('add', '2027 audit');
    const names = async () => (await office.client.listProjects()).map(({ name }) => name);
    expect(await names()).toEqual(['2026 audit', '2027 audit']);

    renameSync(original.folder, join(office.root, 'unplugged'));
    await office.run('add', '2027 audit', '--name', '2027 stocktake');
    expect(await names()).toEqual(['2026 audit', '2027 stocktake']);
  });

  test('link follows a moved folder, by a name typed without its accents', async () => {
    const office = await openOffice();
    const project = await office.addProject('Café Süd');
    const earlier = await project.stage();
    await office.collectHere();
    renameSync(project.folder, join(office.root, 'moved'));
    expect((await office.run('list')).stdout).toContain(`${project.folder} (not found`);

    expect(await office.run('link', 'cafe SUD', 'moved/')).toMatchObject({ code: 0 });
    const later = await project.stage();
    await office.run('collect', '--once');
    expectDayToHold(join(office.root, 'moved', 'Site Media', DAY), [earlier, later]);
  });

  test('a new computer collects only for the projects that are linked on it', async () => {
    const office = await openOffice();
    const [taken, left] = [await office.addProject('Taken'), await office.addProject('Left')];
    const [forTaken, forLeft] = [await taken.stage(), await left.stage()];
    const laptop = office.newComputer();
    await signIn(office, laptop, office.account.email!);
    await laptop.run('link', taken.id.toUpperCase(), '.');

    expect(await laptop.run('collect', '--once')).toMatchObject({ code: 0 });
    expectDayToHold(join(laptop.root, 'Site Media', DAY), [forTaken]);
    expect(await office.waitingIds()).toEqual([forLeft.captureId]);
  });

  test("link refuses another project's folder", async () => {
    const office = await openOffice();
    const [north, south] = [await office.addProject('North'), await office.addProject('South')];
    expect(await office.run('link', north.id, south.folder)).toMatchObject(
      failure('belongs to "South"'),
    );
  });

  test('remove lists the ids of an ambiguous name, and deletes no file', async () => {
    const office = await openOffice();
    const [first, second] = [await office.addProject('Café'), await office.addProject('Café')];
    const capture = await first.stage();
    await office.collectHere();
    const ambiguous = await office.run('remove', 'cafe');
    for (const { id } of [first, second]) expect(ambiguous).toMatchObject(failure(id));

    expect(await office.run('remove', first.id)).toMatchObject({ code: 0 });
    expect(await office.client.listProjects()).toMatchObject([{ id: second.id }]);
    expectDayToHold(first.dayFolder, [capture]);
  });

  test('escape sequences in project and file names never reach the terminal', async () => {
    const office = await openOffice();
    const project = await office.addProject('Site\u001B[2J\u009B1m\r\u202EA');
    await project.stage();
    const outputs = [await office.run('list'), await office.run('collect', '--once')];
    writeFileSync(join(project.dayFolder, 'Site\u001B[2J.jpg'), 'x');
    outputs.push(await office.run('verify', project.folder));
    for (const { stdout } of outputs) {
      expect(stdout).toContain('Site [2J');
      expect(stdout.replaceAll('\n', '')).not.toMatch(/[\p{Cc}\u202E]/u);
    }
  });
});
