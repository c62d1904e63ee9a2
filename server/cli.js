#!/usr/bin/env node
import { Option, program } from 'commander';

import { CATEGORIES } from '../core/library/vocabulary.js';
import manifest from '../package.json' with { type: 'json' };

// Each command is loaded when it runs, so none pays for the others' libraries.
function command(usage, description) {
    const [name] = usage.split(' ');
    return program
        .command(usage)
        .description(description)
        .action(async (...values) => (await import(`./commands/${name}.js`)).default(...values));
}

program.name('clash-companion').description(manifest.description).version(manifest.version);

command('serve', 'serve the app and its API');
command('demo', 'serve a throwaway demo with invented game data');
command('curator <email>', 'make an account a curator').option('--revoke', 'take the role away');
command('password <email>', 'give an account a new random password');
command('import <file>', 'add layouts from CSV, JSON or a list of links')
    .addOption(
        new Option('--category <name>', 'for rows that name none of ours').choices(CATEGORIES),
    )
    .option('--map <theirs=ours...>', 'our category for one of the file\'s, as "Legend=trophy"')
    .addOption(
        new Option('--dates <order>', 'how to read dates such as 01/02/2026').choices([
            'dayFirst',
            'monthFirst',
        ]),
    )
    .option('--draft', 'add as drafts instead of publishing')
    .option('--preview', 'report what would happen and change nothing');
command('pictures', "download layouts' pictures from their publishers");
command('backup <file>', 'copy the SQLite database, also while the server runs');

try {
    await program.parseAsync();
} catch (error) {
    console.error(error.message || error.code);
    process.exitCode = 1;
}
