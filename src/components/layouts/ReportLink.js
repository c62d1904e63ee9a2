// Links die unseen, so a player who meets a dead one can tell the curators.
import { useMutation } from '@tanstack/react-query';

import { reportLink } from '../../actions/answers';
import { useWords } from '../../hooks/useWords';
import { showFailure } from '../../store/toasts';
import ActionButton from '../ui/ActionButton';
import Notice from '../ui/Notice';

export default function ReportLink({ layout }) {
    const { t } = useWords();
    const { data, variables, isPending, mutate } = useMutation({
        mutationFn: reportLink,
        onError: showFailure,
    });

    if (data && variables.gameLink === layout.gameLink) {
        return <Notice tone="green" text={t(data.counted ? 'report.thanks' : 'report.already')} />;
    }
    return (
        <ActionButton
            compact
            kind="plain"
            icon="flag-outline"
            title={t('report.action')}
            busy={isPending}
            onPress={() => mutate(layout)}
        />
    );
}
