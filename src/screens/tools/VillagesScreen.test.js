import { act, renderHook, screen } from '@testing-library/react-native';

import { exportOf } from '../../../core/testing/villages.js';
import { VILLAGES } from '../../../core/villages/villageKind.js';
import { fileExport } from '../../actions/fileExport';
import { addVillage, chooseOwnHall, chooseVillage, claimPlayer } from '../../actions/villages';
import { useBrowsedHall } from '../../hooks/useVillages';
import { keepDraft } from '../../store/drafts';
import { storedRecords } from '../../store/records';
import { openApp } from '../../testing/openApp';
import { press, type } from '../../testing/player';

const villages = () => storedRecords(VILLAGES).map(({ name, tag, hall }) => [name, tag, hall]);
const exportWith = (tag, hall, vialLevel) =>
    exportOf({
        tag,
        buildings: [{ data: 1000001, lvl: hall }],
        heroes: [{ data: 28000000, lvl: hall * 4 }],
        equipment: [{ data: 90000001, lvl: vialLevel }],
    });

test('a hall, its export and its profile are one village', () => {
    chooseOwnHall(12);
    fileExport(exportWith('#2PP', 13, 9));
    const takenAt = '2027-02-01T00:00:00Z';
    claimPlayer({ tag: '#2PP', name: 'Ada', townHallLevel: 14, levels: {}, takenAt });
    expect(villages()).toEqual([['Ada', '#2PP', 14]]);
});

test("a look at another hall leaves the village's, and a switch goes back to it", () => {
    const [mini, main] = [9, 15].map((hall) => addVillage({ name: `Hall ${hall}`, hall }));
    const { result } = renderHook(() => useBrowsedHall());
    const after = (action) => {
        act(() => void action());
        return result.current[0];
    };

    expect(after(() => result.current[1](11))).toBe(11);
    expect(villages().map((village) => village.at(-1))).toEqual([15, 9]);
    expect([mini, main].map(({ id }) => after(() => chooseVillage(id)))).toEqual([9, 15]);
});

test('the switcher changes the ore tool, which keeps what was typed for each village', async () => {
    fileExport(exportWith('#9QQ', 10, 5));
    fileExport(exportWith('#2PP', 14, 12));
    openApp('tools/equipment');
    const levelOf = async (label) => (await screen.findByLabelText(label)).props.value;
    async function switchTo(name) {
        await press(/Switch village/);
        await press(name);
    }

    expect(await levelOf('Current level of Rage Vial')).toBe('12');
    await type('Target level of Rage Vial', '15');
    await switchTo(/#9QQ/);
    expect(await levelOf('Current level of Rage Vial')).toBe('5');
    expect(await levelOf('Target level of Rage Vial')).toBe('18');
    await switchTo(/#2PP/);
    expect(await levelOf('Target level of Rage Vial')).toBe('15');
    await press('Heroes', 'tab');
    expect(await levelOf('Current level')).toBe('56');
});

test('a village is added by its hall, renamed, deleted and brought back', async () => {
    chooseOwnHall(12);
    openApp('villages');
    await press(/^Pick its hall/);
    await press('Decrease Town Hall');
    await press('Save');
    await press('Edit Village 2');
    await type('Name', 'Mini');
    await press('Save');
    await press('Edit Mini');
    await press('Delete village');
    expect(villages()).toEqual([['', null, 12]]);
    await press('Undo');
    expect(villages()).toContainEqual(['Mini', null, 11]);
});

test('the way to add an export leads to its field, whichever tab was open last', async () => {
    keepDraft('upgrade', { way: 'list' });
    openApp('villages');
    await press(/^Paste its game export/);
    expect(await screen.findByLabelText('Village export')).toBeOnTheScreen();
});
