import { useTranslation } from 'react-i18next';

import { openPrivacyPolicy } from '../../actions/privacy';

/** The props of a control that opens this server's privacy policy, in the app's language. */
export function usePrivacyLink() {
    const { t, i18n } = useTranslation();
    return {
        role: 'link',
        title: t('settings.privacy'),
        onPress: () => openPrivacyPolicy(i18n.language),
    };
}
