// Where the address that a new server prints leads. Each step has one button.
import Notice from '../../components/ui/Notice';
import Placeholder from '../../components/ui/Placeholder';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder';
import ScreenFrame from '../../components/ui/ScreenFrame';
import { SCREEN } from '../../constants/screens';
import { useCuratorInvitation } from '../../hooks/useCuratorInvitation';
import { useWords } from '../../hooks/useWords';
import { useProfile } from '../../store/session';

export default function BecomeCuratorScreen({ navigation, route }) {
    const { t } = useWords();
    const profile = useProfile();
    const { check, accept } = useCuratorInvitation(route.params.token);

    const step = (name, icon, action) => (
        <ScreenFrame>
            {name === 'accept' && accept.error && <Notice error={accept.error} />}
            <Placeholder
                icon={icon}
                title={t(`becomeCurator.${name}.title`)}
                line={t(`becomeCurator.${name}.line`, { email: profile?.email })}
                action={{ title: t(`becomeCurator.${name}.action`), kind: 'primary', ...action }}
            />
        </ScreenFrame>
    );

    if (profile?.role === 'curator') {
        return step('done', 'checkmark-circle', {
            onPress: () => navigation.replace(SCREEN.console),
        });
    }
    if (!check.data) {
        return (
            <ScreenFrame>
                <QueryPlaceholder query={check} />
            </ScreenFrame>
        );
    }
    if (!check.data.isOpen || accept.error?.code === 'invitationEnded') {
        return step('ended', 'time', { kind: 'secondary', onPress: navigation.goBack });
    }
    if (!profile) {
        return step('account', 'key', {
            onPress: () => navigation.navigate(SCREEN.signIn, { mode: 'register' }),
        });
    }
    return step('accept', 'key', { busy: accept.isPending, onPress: accept.mutate });
}
