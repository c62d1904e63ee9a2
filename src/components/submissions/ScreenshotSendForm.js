// The player must have the base before them to picture it, so Copy is the form's first step.
import { useSending } from '../../hooks/useSending';
import { useWords } from '../../hooks/useWords';
import CopyButton from '../library/CopyButton';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';
import ScreenshotPicker, { fileOfScreenshot } from './ScreenshotPicker';
import SendFrame from './SendFrame';

export default function ScreenshotSendForm({ layout }) {
    const { t } = useWords();
    const sending = useSending('screenshot', {}, (form) => ({
        layoutId: layout.id,
        file: fileOfScreenshot(form),
    }));

    return (
        <SendFrame itemType="layout" sending={sending} fields={['screenshot']}>
            <Panel title={layout.title}>
                <AppText size="small" tone="soft">
                    {t('submit.howToPicture')}
                </AppText>
                <CopyButton compact kind="secondary" itemType="layout" item={layout} />
                <ScreenshotPicker sending={sending} />
            </Panel>
        </SendFrame>
    );
}
