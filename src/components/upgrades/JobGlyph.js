import UnitGlyph from '../armies/UnitGlyph';
import IconDisc from '../ui/IconDisc';

/** The item of a job, or a clock for one that has none. */
export default function JobGlyph({ job, size = 32 }) {
    if (!job?.id) return <IconDisc icon="time-outline" tone="slate" size={size} />;
    return <UnitGlyph id={job.id} kind={job.group} size={size} />;
}
