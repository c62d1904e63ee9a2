// The top of a worker's card: whose it is, its state, and a job.
import { StyleSheet, View } from 'react-native';

import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import JobGlyph from './JobGlyph';

export default function WorkerLine({ title, badge, job, jobName, children }) {
    return (
        <Row gap={GAP.small + GAP.tiny} style={styles.line}>
            <JobGlyph job={job} size={40} />
            <View style={styles.words}>
                <Row spread>
                    <AppText size="caption" tone="soft" style={styles.title}>
                        {title}
                    </AppText>
                    {badge}
                </Row>
                <AppText bold>{jobName}</AppText>
                {children}
            </View>
        </Row>
    );
}

const styles = StyleSheet.create({
    line: { alignItems: 'flex-start' },
    words: { flex: 1, gap: 2 },
    title: { flex: 1 },
});
