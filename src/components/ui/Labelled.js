// A control's label above it, and its hint or error below.
import { View } from 'react-native';

import { useAnnounced } from '../../hooks/useAnnounced';
import { describeError } from '../../i18n/describeError';
import { GAP } from '../../theme';
import AppText from './AppText';

/** `error` is a RuleError or a CallFailure. */
export default function Labelled({ label, hint, error, style, children }) {
    const problem = error && describeError(error);
    useAnnounced(problem);

    return (
        <View style={[{ gap: GAP.tiny }, style]}>
            {Boolean(label) && (
                <AppText size="small" tone="soft" bold>
                    {label}
                </AppText>
            )}
            {children}
            {error && (
                <AppText size="small" tone="red" role="alert">
                    {problem}
                </AppText>
            )}
            {!error && Boolean(hint) && (
                <AppText size="caption" tone="soft">
                    {hint}
                </AppText>
            )}
        </View>
    );
}
