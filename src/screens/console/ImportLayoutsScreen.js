import ImportOptions from '../../components/console/ImportOptions';
import ImportReport from '../../components/console/ImportReport';
import ImportSource from '../../components/console/ImportSource';
import PictureOffer from '../../components/setup/PictureOffer';
import ActionButton from '../../components/ui/ActionButton';
import Notice from '../../components/ui/Notice';
import Row from '../../components/ui/Row';
import ScreenFrame from '../../components/ui/ScreenFrame';
import { useLayoutImport } from '../../hooks/useLayoutImport';
import { useWords } from '../../hooks/useWords';

export default function ImportLayoutsScreen({ navigation }) {
    const { t } = useWords();
    const flow = useLayoutImport();
    const { report, importing } = flow;

    if (!report) {
        return (
            <ScreenFrame>
                <ImportSource flow={flow} />
            </ScreenFrame>
        );
    }

    const isDone = importing.isSuccess;
    const footer = (
        <>
            {importing.error && <Notice error={importing.error} />}
            <Row even={120}>
                <ActionButton
                    kind="secondary"
                    title={t(isDone ? 'import.another' : 'common.cancel')}
                    disabled={importing.isPending}
                    onPress={flow.startOver}
                />
                <ActionButton
                    title={t(isDone ? 'common.done' : 'import.start')}
                    busy={importing.isPending}
                    disabled={!isDone && report.added === 0}
                    onPress={isDone ? navigation.goBack : importing.mutate}
                />
            </Row>
        </>
    );

    return (
        <ScreenFrame scroll={false} footer={footer}>
            <ImportReport
                key={importing.isSuccess}
                report={report}
                isDone={isDone}
                fileName={flow.fileName}
                hasDateOrder={Boolean(flow.options.dates)}
            >
                {isDone && report.picturesToDownload > 0 && <PictureOffer />}
                {!isDone && report.added > 0 && (
                    <ImportOptions
                        report={report}
                        options={flow.options}
                        onChange={flow.changeOptions}
                    />
                )}
            </ImportReport>
        </ScreenFrame>
    );
}
