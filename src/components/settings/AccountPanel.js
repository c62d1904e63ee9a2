// Who is signed in: a card with a round initial, and the way in or out.
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { signOut } from '../../actions/account';
import { countUnsent } from '../../actions/records';
import { SCREEN } from '../../constants/screens';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { useProfile } from '../../store/session';
import { showToast } from '../../store/toasts';
import { CORNER, GAP } from '../../theme';
import SetAsideNotice from '../records/SetAsideNotice';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';
import Panel from '../ui/Panel';
import Row from '../ui/Row';

export default function AccountPanel() {
    const { t } = useWords();
    const theme = useTheme();
    const styles = useStyles();
    const navigation = useNavigation();
    const profile = useProfile();

    function leave() {
        const hasUnsent = countUnsent() > 0;
        signOut();
        if (hasUnsent) showToast(t('account.unsentWait'), 'amber');
    }

    return (
        <>
            <Panel>
                <Row gap={GAP.medium}>
                    <View aria-hidden style={styles.initial}>
                        {profile ? (
                            <AppText size="title" tone="onFill" allowFontScaling={false}>
                                {[...profile.displayName][0].toUpperCase()}
                            </AppText>
                        ) : (
                            <Glyph name="person" size={26} color={theme.onFill} />
                        )}
                    </View>
                    <View style={styles.words}>
                        <AppText size="heading" numberOfLines={1}>
                            {profile?.displayName ?? t('account.guest')}
                        </AppText>
                        <AppText size="small" tone="soft">
                            {profile?.email ?? t('account.why')}
                        </AppText>
                    </View>
                </Row>
                {profile ? (
                    <ActionButton kind="secondary" title={t('account.signOut')} onPress={leave} />
                ) : (
                    <ActionButton
                        title={t('account.signIn')}
                        onPress={() => navigation.navigate(SCREEN.signIn)}
                    />
                )}
            </Panel>
            <SetAsideNotice />
        </>
    );
}

const useStyles = themedStyles((theme) => ({
    initial: {
        width: 56,
        height: 56,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: CORNER.round,
        backgroundColor: theme.primary,
    },
    words: { flex: 1 },
}));
