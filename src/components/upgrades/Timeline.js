// One lane per worker over a week, a month or the whole plan. A lane opens as a list.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DAY_SECONDS } from '../../../core/time.js';
import { timeIn } from '../../../core/upgrades/timeline.js';
import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import ChoiceTiles from '../ui/ChoiceTiles';
import IconAction from '../ui/IconAction';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import { GROUP_LOOKS } from './groupLooks';
import { LANE_MARK_SIZE } from './LaneMark';
import LaneSheet from './LaneSheet';
import TimelineLane from './TimelineLane';
import { useScheduleWords } from './useScheduleWords';

const STRETCHES = { week: 7 * DAY_SECONDS, month: 30 * DAY_SECONDS, all: Infinity };

const MOST_READABLE_JOBS = 12;

/** A low hall's jobs are so short that a month of them leaves no room for their names. */
function readableStretch(lanes) {
    const isCrowded = ({ jobs }) =>
        jobs[MOST_READABLE_JOBS]?.start - jobs[0].start < STRETCHES.month;
    return lanes.some(isCrowded) ? 'week' : 'month';
}

export default function Timeline({ schedule, lanes, moment }) {
    const { t, format, names } = useScheduleWords();
    const [view, setView] = useState({ stretch: null, page: 0 });
    const [trackWidth, setTrackWidth] = useState(0);
    const [openLane, setOpenLane] = useState(null);

    const left = schedule.finishSeconds - moment;
    const offered = Object.keys(STRETCHES).filter((key) => key === 'all' || STRETCHES[key] < left);
    const wanted = view.stretch ?? readableStretch(lanes);
    const stretch = offered.includes(wanted) ? wanted : 'all';
    const length = Math.min(left, STRETCHES[stretch]);
    const lastPage = Math.ceil(left / length) - 1;
    const page = Math.min(view.page, lastPage);
    const from = moment + page * length;

    const formatEnd = length < 2 * DAY_SECONDS ? format.dateTime : format.date;
    const renderEnd = (seconds, style) => (
        <AppText size="caption" tone="soft" style={[styles.end, style]}>
            {formatEnd(timeIn(schedule, seconds))}
        </AppText>
    );
    const renderTurn = (icon, label, to) => (
        <IconAction
            icon={icon}
            tone="violet"
            label={label}
            disabled={to < 0 || to > lastPage}
            onPress={() => setView({ stretch, page: to })}
        />
    );
    const pager = lastPage > 0 && (
        <Row gap={0} style={styles.pager}>
            {renderTurn('chevron-back', t('upgrades.timeline.earlier'), page - 1)}
            {renderTurn('chevron-forward', t('upgrades.timeline.later'), page + 1)}
        </Row>
    );
    const groups = schedule.groups.filter(({ seconds }) => seconds > 0).map(({ group }) => group);

    return (
        <Panel title={t('upgrades.timeline.title')} aside={pager}>
            {offered.length > 1 && (
                <ChoiceTiles
                    bare
                    label={t('upgrades.timeline.stretch')}
                    options={offered.map((value) => ({
                        value,
                        title: t(`upgrades.timeline.stretches.${value}`),
                    }))}
                    value={stretch}
                    onChange={(value) => setView({ stretch: value, page: 0 })}
                />
            )}
            <View>
                <Row
                    spread
                    style={styles.axis}
                    onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
                >
                    {renderEnd(from)}
                    {renderEnd(from + length, styles.lastEnd)}
                </Row>
                {lanes.map((lane) => (
                    <TimelineLane
                        key={`${lane.queue}${lane.number}`}
                        realm={schedule.base}
                        lane={lane}
                        moment={moment}
                        from={from}
                        to={from + length}
                        trackWidth={trackWidth}
                        onPress={() => setOpenLane(lane)}
                    />
                ))}
            </View>
            {groups.length > 1 && (
                <Row wrap gap={GAP.tiny}>
                    {groups.map((group) => (
                        <Badge
                            key={group}
                            solid={!GROUP_LOOKS[group].isPale}
                            tone={GROUP_LOOKS[group].tone}
                            text={names.group(group)}
                        />
                    ))}
                </Row>
            )}
            <AppText size="caption" tone="soft">
                {t('upgrades.timeline.hint')}
            </AppText>
            {openLane && (
                <LaneSheet
                    schedule={schedule}
                    lane={openLane}
                    moment={moment}
                    onClose={() => setOpenLane(null)}
                />
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    // The buttons are taller than the title, and must not move it.
    pager: { marginVertical: -11, marginRight: -GAP.small },
    axis: { marginLeft: LANE_MARK_SIZE + GAP.small },
    end: { flexShrink: 1 },
    lastEnd: { textAlign: 'right' },
});
