// Who a profile is about, with a badge for each of its `facts`, and the Follow button.
import { StyleSheet, View } from 'react-native';

import { KIND_LOOK } from '../../constants/stats';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import IconDisc from '../ui/IconDisc';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import FollowButton from './FollowButton';

export default function ProfileHead({ profile, facts }) {
    const { t } = useWords();
    const { kind, name, tag, level } = profile;
    const { icon, tone } = KIND_LOOK[kind];
    return (
        <Panel>
            <Row gap={GAP.medium}>
                <IconDisc icon={icon} tone={tone} size={56} />
                <View style={styles.words}>
                    <AppText size="heading" role="heading" aria-level={2}>
                        {name}
                    </AppText>
                    <AppText size="small" tone="soft" selectable>
                        {tag}
                    </AppText>
                </View>
            </Row>
            <Row wrap>
                {[t('stats.level', { level }), ...facts].filter(Boolean).map((fact) => (
                    <Badge key={fact} text={fact} tone={tone} />
                ))}
            </Row>
            <FollowButton profile={profile} />
        </Panel>
    );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
