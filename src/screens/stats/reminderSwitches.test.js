// The switches that set reminders from a clan's page and from the builder board.
import { act, screen } from '@testing-library/react-native';

import { exportOf, kingAt } from '../../../core/testing/villages.js';
import { VILLAGES } from '../../../core/villages/villageKind.js';
import { fileExport } from '../../actions/fileExport';
import { deleteRecord } from '../../actions/records';
import { openApp } from '../../testing/openApp';
import { phoneCalendar } from '../../testing/phoneCalendar';
import { press } from '../../testing/player';
import { accountWith, comeBack, expectInCalendar, inHours, signIn } from '../../testing/reminders';

describe('on a clan', () => {
    const side = { tag: '#2PP', name: 'Lanterns', stars: 3, destruction: 50, members: [] };
    const endingIn = (...hours) => ({
        state: 'inWar',
        round: 5,
        endTime: inHours(hours[0]),
        clan: side,
        opponent: { ...side, tag: '#2YY', name: 'Ravens' },
        remainingRounds: hours.map((end, index) => ({ round: 5 + index, endTime: inHours(end) })),
    });
    function openClan(game, routes) {
        const profile = { ...side, kind: 'clan', level: 9, memberCount: 0, takenAt: inHours(0) };
        return openApp('clans/2PP', {
            'GET /clans/#2PP': () => ({ ...profile, ...game }),
            'GET /clans/#2PP/war': () => game,
            ...routes,
        });
    }

    test("a refresh that shows another war cancels the old one's reminder", async () => {
        const game = { war: endingIn(3) };
        openClan(game);
        await press('Remind me', 'switch');
        await expectInCalendar([2]);
        expect(screen.queryByText('Every remaining round')).toBeNull();

        game.war = { ...endingIn(40), round: null, remainingRounds: [] };
        await press('Refresh');
        await screen.findByText(/This war has ended or changed/);
        await expectInCalendar([]);
    });

    test('one switch covers the remaining rounds, whose entries move with their ends', async () => {
        const [game, account] = [{ war: endingIn(3, 27, 51) }, []];
        signIn();
        openClan(game, accountWith(account));
        await press('Remind me', 'switch');
        await press('Every remaining round', 'switch');
        await expectInCalendar([2, 26, 50]);

        game.war = endingIn(3, 27, 53);
        await comeBack();
        await expectInCalendar([2, 26, 52]);
        expect(account.at(-1)).toMatchObject({ round: 7, fireAt: inHours(52), state: 'scheduled' });
        expect(screen.queryByText('Dismiss')).toBeNull();

        await press('Every remaining round', 'switch');
        await expectInCalendar([2]);
    });
});

test("the board's switch follows the builders' jobs, and their village", async () => {
    const village = fileExport(exportOf(kingAt({ lvl: 38, timer: 5 * 3600 }), Date.now() - 1000));
    const toggle = () => press('Remind me when a builder is free', 'switch');
    openApp('tools/upgrades');
    await toggle();
    await expectInCalendar([5]);
    expect(phoneCalendar.events[0]).toMatchObject({
        title: 'Builder free: #2PP',
        notes: expect.stringContaining('Barbarian King to level 39'),
    });

    await press(/Next: Barbarian King to level 40/);
    await press('It has finished');
    await expectInCalendar([]);
    await press('Started: Barbarian King to level 40');
    await expectInCalendar([60]);
    await toggle();
    await expectInCalendar([]);
    await toggle();

    await press('Game export', 'tab');
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    const fresh = exportOf(kingAt({ lvl: 39, timer: 9 * 3600 }), Date.now());
    await act(async () => void fileExport(fresh));
    await expectInCalendar([9]);
    await act(async () => void deleteRecord(VILLAGES, village.id));
    await expectInCalendar([]);
});
