import PlayersOnly from '../../components/submissions/PlayersOnly';
import SubmissionCard from '../../components/submissions/SubmissionCard';
import PagedList from '../../components/ui/PagedList';
import ScreenFrame from '../../components/ui/ScreenFrame';
import { SCREEN } from '../../constants/screens';
import { useSubmissions } from '../../hooks/useSubmissions';
import { useWords } from '../../hooks/useWords';

function Submissions({ onSend }) {
    const { t } = useWords();
    const empty = {
        icon: 'cloud-upload',
        title: t('sent.empty'),
        line: t('sent.emptyLine'),
        action: { title: t('sent.sendLayout'), onPress: onSend },
    };
    return (
        <ScreenFrame scroll={false}>
            <PagedList
                list={useSubmissions()}
                empty={empty}
                renderCard={(submission) => <SubmissionCard submission={submission} />}
            />
        </ScreenFrame>
    );
}

export default function SubmissionsScreen({ navigation }) {
    return (
        <PlayersOnly>
            <Submissions onSend={() => navigation.navigate(SCREEN.submit)} />
        </PlayersOnly>
    );
}
