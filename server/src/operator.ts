import { grantEditor, listEditors, revokeEditor } from './accounts/commands';
import type { Command } from './context';
import { fail } from './lifetime';
import { releaseContext } from './release';
import { importCommand } from './sheets/command';

const COMMANDS: { name: string; takes: string; run: Command }[] = [
  { name: 'grant-editor', takes: '<e-mail address>', run: grantEditor },
  { name: 'revoke-editor', takes: '<e-mail address>', run: revokeEditor },
  { name: 'list-editors', takes: '', run: listEditors },
  {
    name: 'import',
    takes: '<sheet> [--dry-run] [--media <folder>] [--date-order dmy|mdy] [--tab <name>]',
    run: importCommand,
  },
];

async function operate([name, ...args]: string[]): ReturnType<Command> {
  const command = COMMANDS.find((candidate) => candidate.name === name);
  if (!command) {
    const lines = COMMANDS.map((each) => `  npm run operator -- ${each.name} ${each.takes}`);
    return { text: ['Usage:', ...lines].join('\n'), ok: name === '--help' };
  }
  const context = await releaseContext();
  return command.run(context, args).finally(() => context.db.$client.end());
}

const { text, ok } = await operate(process.argv.slice(2)).catch(fail);
console[ok ? 'log' : 'error'](text);
process.exitCode = ok ? 0 : 1;
