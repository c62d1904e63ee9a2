import { screen } from '@testing-library/react-native';

import { PLANS } from '../../../core/plans/planKind.js';
import { saveRecord } from '../../actions/records';
import { keepDraft } from '../../store/drafts';
import { storedRecords } from '../../store/records';
import { useTableEdits } from '../../store/tableEdits';
import { openApp } from '../../testing/openApp';
import { press, type } from '../../testing/player';

test('a piece is priced, refused while its target is too low, and saved', async () => {
    openApp('tools/equipment');
    await press('Add equipment');
    await press(/^Giant Gauntlet/);
    expect(screen.getByText('56,060 Shiny Ore')).toBeOnTheScreen();

    await type('Current level of Giant Gauntlet', '27');
    expect(screen.getByText('Target must be higher.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save Plan' })).toBeDisabled();

    await type('Current level of Giant Gauntlet', '26');
    await press('Save Plan');
    await screen.findByText('Plan saved.');
    expect(storedRecords(PLANS)[0].result).toEqual({ shiny: 3600, glowy: 600, starry: 150 });
});

test("a curator's piece is priced, and one whose row is gone can be removed", async () => {
    const value = { id: 90000099, name: 'Tin Whistle', hero: 28000000, rarity: 'common' };
    useTableEdits.setState({ edits: [{ table: 'equipment', key: '90000099', value }] });
    keepDraft('heroEquip', {
        pieces: [90000099, 90000098].map((id) => ({ id, current: 1, target: 18 })),
    });
    openApp('tools/equipment');

    await screen.findByText('Tin Whistle');
    expect(screen.getByText('27,260')).toBeOnTheScreen();
    await press('Remove Unknown piece');
    expect(screen.queryByRole('alert')).toBeNull();
    await press('Undo');
    expect(screen.getByText('Unknown piece')).toBeOnTheScreen();
});

test("a hero's level gives its next milestone", async () => {
    openApp('tools/equipment');
    await press('Heroes', 'tab');
    await press('Archer Queen', 'radio');
    await type('Current level', '65');

    expect(screen.getByText('The cap at Town Hall 13')).toBeOnTheScreen();
    expect(screen.getByText('10 levels to go')).toBeOnTheScreen();
});

test.each([
    ['of heroes alone', { pieces: [] }],
    ['saved from Heroes', { pieces: [{ id: 90000000, current: 1, target: 9 }], section: 'heroes' }],
])('a plan %s opens on them', async (_name, part) => {
    const inputs = { ...part, heroLevels: { 28000001: 65 } };
    const { id } = saveRecord(PLANS, { tool: 'heroEquip', name: 'Queen', inputs });
    openApp(`tools/equipment?planId=${id}`);
    await screen.findByText('10 levels to go');
});
