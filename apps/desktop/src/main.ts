import { Command } from 'commander';
import { signIn, signOut } from './cli/account-commands';
import { collectCommand } from './cli/collect-command';
import { explain } from './cli/explain';
import { addProject, linkProject, listProjects, removeProject } from './cli/project-commands';
import { complain } from './cli/terminal';
import { verifyCommand } from './cli/verify-command';

const PROJECT = "the project's name or id";

const program = new Command('npm run desktop --')
  .description('Sitecairn desktop companion: collects your captures into project folders.')
  .showHelpAfterError();

program
  .command('signin')
  .description('sign in with a code sent by e-mail')
  .option('--server <url>', "the server's address (default: the last one used)")
  .option('--email <address>', 'the address you use on the phone (default: the last one used)')
  .action(signIn);
program.command('signout').description("end this computer's sign-in").action(signOut);
program
  .command('add')
  .description('make a folder a project, which the phone can then pick')
  .argument('<folder>')
  .option('--name <name>', "the project's name (default: the folder's)")
  .action(addProject);
program
  .command('link')
  .description('point a project at a moved folder, or at one on this computer')
  .argument('<project>', PROJECT)
  .argument('<folder>')
  .action(linkProject);
program
  .command('remove')
  .description('hide a project from the phone; deletes no file')
  .argument('<project>', PROJECT)
  .action(removeProject);
program.command('list').description('show the projects and their folders').action(listProjects);
program
  .command('collect')
  .description("collect captures for this computer's projects")
  .option('--once', 'end when nothing waits')
  .action(collectCommand);
program
  .command('verify')
  .description('report changed, missing and unlisted files')
  .argument('<folder>', 'a project folder, its Site Media folder or one day')
  .action(verifyCommand);

try {
  await program.parseAsync();
} catch (error) {
  complain(await explain(error));
  process.exitCode = 1;
}
