// The picture stays on the device until Send, so a form that is given up uploads nothing.
import { Image } from 'expo-image';

import { RuleError } from '../../../core/RuleError.js';
import { PICTURE_LIMIT_MB } from '../../../core/curation/limits.js';
import { PICTURE_RATIO } from '../../constants/library';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { pickPictureToShow } from '../../lib/pickers';
import { showFailure } from '../../store/toasts';
import { CORNER } from '../../theme';
import ActionButton from '../ui/ActionButton';
import Labelled from '../ui/Labelled';

export function fileOfScreenshot({ screenshot }) {
    if (!screenshot) throw new RuleError('screenshotMissing', { field: 'screenshot' });
    return screenshot.file;
}

export default function ScreenshotPicker({ sending: { form, change, errorOf } }) {
    const { t } = useWords();
    const styles = useStyles();
    const label = t('submit.screenshot');
    const pick = () =>
        pickPictureToShow().then((screenshot) => screenshot && change({ screenshot }), showFailure);

    return (
        <Labelled
            label={label}
            hint={t('submit.screenshotLine', { limit: PICTURE_LIMIT_MB })}
            error={errorOf('screenshot')}
        >
            {form.screenshot && (
                <Image
                    source={form.screenshot.uri}
                    accessibilityLabel={label}
                    contentFit="contain"
                    style={styles.picture}
                />
            )}
            <ActionButton
                compact
                kind="secondary"
                icon="image-outline"
                title={t(form.screenshot ? 'submit.pickAnother' : 'submit.pick')}
                onPress={pick}
            />
        </Labelled>
    );
}

const useStyles = themedStyles((theme) => ({
    picture: {
        aspectRatio: PICTURE_RATIO,
        borderRadius: CORNER.small,
        backgroundColor: theme.stage,
    },
}));
