import { createInterface } from 'node:readline';
import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import { type ApiClient, createApiClient, isRefusal } from '@sitecairn/api-client';
import { emailSchema, signInCodeSchema, type SignInReply } from '@sitecairn/contracts';
import { Problem, problemOf } from '../problems';
import { connectionOf, howToSignIn, openSession } from './session';
import { changeSettings, readSettings } from './settings';
import { complain, say } from './terminal';
import { checked, serverFrom } from './typed-input';

const TRIES_AT_A_TERMINAL = 3;
const PIPE_GRACE_MS = 200;

/** The extra turn lets input be read even if a busy computer spent the whole pause elsewhere. */
async function pipeGrace(): Promise<void> {
  await sleep(PIPE_GRACE_MS);
  await setImmediate();
}

async function askForCode(api: ApiClient, email: string): Promise<SignInReply> {
  const { stdin, stdout } = process;
  const reader = createInterface({
    input: stdin,
    output: stdin.isTTY ? stdout : undefined,
    prompt: 'Code: ',
  });
  const lines = reader[Symbol.asyncIterator]();
  const nextLine = async (): Promise<string | undefined> => (await lines.next()).value;
  try {
    let line = nextLine();
    // `echo 123456 | signin` brings a code that was mailed earlier. A new one would replace it.
    const isAtHand = !stdin.isTTY && (await Promise.race([line, pipeGrace()]));
    if (!isAtHand) {
      await api.requestCode(email);
      say(`A six-digit code was sent to ${email}.`);
    }
    for (let tries = 1; ; tries++) {
      if (stdin.isTTY) reader.prompt();
      const typed = await line;
      if (typed === undefined) {
        if (stdin.isTTY) say('');
        throw new Problem('bad_input', 'No code was given. Run this again and type or pipe it in.');
      }
      try {
        return await api.signIn(email, checked('The code', signInCodeSchema, typed));
      } catch (error) {
        const isMistyped = error instanceof Problem || isRefusal(error, 'invalid_code');
        if (!isMistyped || !stdin.isTTY || tries === TRIES_AT_A_TERMINAL) throw error;
        complain(problemOf(error).message);
        line = nextLine();
      }
    }
  } finally {
    reader.close();
    stdin.destroy();
  }
}

export async function signIn(typed: { server?: string; email?: string }): Promise<void> {
  const { session: earlier } = await readSettings();
  const typedServer = typed.server ?? earlier?.server;
  const typedEmail = typed.email ?? earlier?.account.email;
  if (!typedServer || !typedEmail) {
    throw new Problem('bad_input', `Name the server and your address: ${howToSignIn(null)}`);
  }
  const server = serverFrom(typedServer);
  const email = checked('--email', emailSchema, typedEmail);

  const { token, user } = await askForCode(createApiClient({ baseUrl: server }), email);
  await changeSettings(() => ({
    session: { server, token, account: { id: user.id, email: user.email } },
  }));
  say(`Signed in as ${email}.`);
  // Nothing holds the replaced token any more. If it cannot be revoked now, it lapses unused.
  if (earlier) await Promise.allSettled([createApiClient(connectionOf(earlier)).signOut()]);
}

export async function signOut(): Promise<void> {
  const { api } = await openSession();
  try {
    await api.signOut();
  } catch (error) {
    if (!isRefusal(error, 'unauthorized')) throw error;
  }
  await changeSettings(() => ({ session: null }));
  say('Signed out. Your folders and their files stay as they are.');
}
