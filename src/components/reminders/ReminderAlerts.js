// The reminders that the player has yet to see, over whatever screen is open, until dismissed.
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissAlerts } from '../../actions/reminders';
import { useAnnounced } from '../../hooks/useAnnounced';
import { useNow } from '../../hooks/useNow';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { alertLine, reminderTitle } from '../../i18n/describeReminder';
import { CORNER, GAP, READING_WIDTH } from '../../theme';
import ActionButton from '../ui/ActionButton';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';

export default function ReminderAlerts({ reminders }) {
    const { t } = useWords();
    const styles = useStyles();
    const now = useNow();
    const paddingTop = useSafeAreaInsets().top + GAP.small;
    useAnnounced([t('reminders.alerts'), ...reminders.map(reminderTitle)].join('. '));

    return (
        <View style={[styles.host, { paddingTop }]}>
            <Panel role="alert" title={t('reminders.alerts')} style={styles.card}>
                <ScrollView tabIndex={0} contentContainerStyle={styles.list}>
                    {reminders.map((reminder) => (
                        <ListRow
                            key={reminder.id}
                            icon="alarm"
                            tone="violet"
                            title={reminderTitle(reminder)}
                            detail={alertLine(reminder, now)}
                        />
                    ))}
                </ScrollView>
                <ActionButton compact title={t('reminders.dismiss')} onPress={dismissAlerts} />
            </Panel>
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    host: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        height: '60%',
        alignItems: 'center',
        paddingHorizontal: GAP.small,
        pointerEvents: 'box-none',
    },
    card: {
        width: '100%',
        maxWidth: READING_WIDTH,
        flexShrink: 1,
        borderWidth: 2,
        borderColor: theme.tones.violet.ink,
        borderRadius: CORNER.large,
        boxShadow: `0 6px 24px ${theme.scrim}`,
    },
    list: { gap: GAP.small },
}));
