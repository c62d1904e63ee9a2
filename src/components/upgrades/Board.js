// The builder board: every worker of every village, soonest free first.
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';

import { attempt } from '../../../core/RuleError.js';
import { hasRecordedIn, villageChoices } from '../../../core/upgrades/planning.js';
import { VILLAGES } from '../../../core/villages/villageKind.js';
import { changeVillageChoices, recordFinish, recordStart, takeBack } from '../../actions/planning';
import { useFreshRecords } from '../../hooks/useRecords';
import { useTables } from '../../hooks/useTables';
import { useVillageName } from '../../hooks/useVillages';
import { offerUndo, showFailure, showToast } from '../../store/toasts';
import BuilderReminders from '../reminders/BuilderReminders';
import CardList from '../ui/CardList';
import ScreenFrame from '../ui/ScreenFrame';
import BoardHeader from './BoardHeader';
import BoardVillages from './BoardVillages';
import BusyWorker from './BusyWorker';
import FreeWorker from './FreeWorker';
import JobSheet from './JobSheet';
import OtherJobSheet from './OtherJobSheet';
import UnlistedJobSheet from './UnlistedJobSheet';
import { useBoard } from './useBoard';
import { useScheduleWords } from './useScheduleWords';
import WaitingWorker from './WaitingWorker';

const keyOf = ({ village, key }) => `${village.id} ${key}`;

export default function Board({ villages, tabs, onOpenVillage }) {
    const { t, names } = useScheduleWords();
    const tables = useTables();
    const nameOf = useVillageName();
    const navigation = useNavigation();
    const { boards, workers, now } = useBoard(villages);
    const [opened, setOpened] = useState(null);
    useFreshRecords(VILLAGES);

    // The board is of all villages, and needs no saving.
    useLayoutEffect(() => {
        navigation.setOptions({ headerRight: undefined, headerTitle: undefined });
    }, [navigation]);

    /** `record` gives its undo. */
    function act(text, record) {
        setOpened(null);
        const { value: undo, error } = attempt(record);
        if (error) showFailure(error);
        else offerUndo(text, undo);
    }
    const start = (worker, job) =>
        act(t('upgrades.board.startedJob', { job: names.job(job) }), () =>
            recordStart(worker.village.id, worker, job, tables),
        );
    const finish = (worker) =>
        act(t('upgrades.board.finishedJob', { job: names.job(worker.current) }), () =>
            recordFinish(worker.village.id, worker),
        );
    function undoStart({ village, current }) {
        setOpened(null);
        takeBack(village.id, current.timerKey);
        showToast(t('upgrades.board.undone', { job: names.job(current) }));
    }

    const titleOf = (worker) =>
        [villages.length > 1 && nameOf(worker.village), names.worker(worker)]
            .filter(Boolean)
            .join(' · ');

    function hideBuilderBase({ id }) {
        const show = (showsBuilderBase) => changeVillageChoices(id, { showsBuilderBase }, tables);
        act(t('upgrades.board.hidden'), () => {
            show(false);
            return () => show(true);
        });
    }

    function offerOf(worker) {
        const { village, realm, queue } = worker;
        if (realm === 'builder') {
            // Many players leave the Builder Base alone, and its idle workers would head the board.
            const isFirst =
                worker === workers.find((one) => one.village === village && one.realm === realm);
            if (!isFirst || hasRecordedIn(village, realm)) return undefined;
            const title = t('upgrades.board.hideRealm', { name: names.realm(realm) });
            return {
                icon: 'eye-off-outline',
                title,
                trailing: null,
                onPress: () => hideBuilderBase(village),
            };
        }
        // With no pins the laboratory can only guess which units the player uses.
        if (queue !== 'laboratory' || villageChoices(village).pinnedItems.length > 0)
            return undefined;
        const onPress = () => onOpenVillage(village, { toPin: true });
        return { icon: 'pin', title: t('upgrades.board.pinArmy'), onPress };
    }

    function renderWorker(worker) {
        const shared = { worker, title: titleOf(worker), onOpen: () => setOpened({ worker }) };
        if (worker.current) return <BusyWorker {...shared} />;
        if (!worker.isDue) return <WaitingWorker {...shared} />;
        return (
            <FreeWorker
                {...shared}
                offer={offerOf(worker)}
                onStart={() => start(worker, worker.next)}
            />
        );
    }

    function renderSheet({ worker, isUnlisted }) {
        const shared = { worker, onClose: () => setOpened(null) };
        if (worker.current) {
            return (
                <JobSheet
                    {...shared}
                    title={titleOf(worker)}
                    onFinish={() => finish(worker)}
                    onUndo={() => undoStart(worker)}
                />
            );
        }
        const Sheet = isUnlisted ? UnlistedJobSheet : OtherJobSheet;
        return (
            <Sheet
                {...shared}
                now={now}
                onStart={(job) => start(worker, job)}
                onUnlisted={() => setOpened({ worker, isUnlisted: true })}
            />
        );
    }

    return (
        <ScreenFrame scroll={false} header={tabs}>
            <CardList
                items={workers}
                keyOf={keyOf}
                renderCard={renderWorker}
                initialNumToRender={12}
                header={<BoardHeader boards={boards} workers={workers} />}
                footer={
                    <>
                        <BuilderReminders workers={workers} />
                        <BoardVillages boards={boards} onOpen={onOpenVillage} />
                    </>
                }
            />
            {opened && renderSheet(opened)}
        </ScreenFrame>
    );
}
