import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { LANGUAGE_CHOICES, LANGUAGE_NAMES, THEMES } from '../../../core/accounts/preferences.js';
import { choosePreference, refreshProfile } from '../../actions/account';
import AccountPanel from '../../components/settings/AccountPanel';
import DeleteAccountButton from '../../components/settings/DeleteAccountButton';
import NotificationsPanel from '../../components/settings/NotificationsPanel';
import RemoveAdsPanel from '../../components/settings/RemoveAdsPanel';
import YourDataPanel from '../../components/settings/YourDataPanel';
import AppText from '../../components/ui/AppText';
import ChoiceTiles from '../../components/ui/ChoiceTiles';
import ListRow from '../../components/ui/ListRow';
import MenuTile from '../../components/ui/MenuTile';
import Panel from '../../components/ui/Panel';
import ScreenFrame from '../../components/ui/ScreenFrame';
import SelectField from '../../components/ui/SelectField';
import { SCREEN } from '../../constants/screens';
import { useWords } from '../../hooks/useWords';
import { openAddress } from '../../lib/links';
import { usePreferences } from '../../store/preferences';
import { useProfile } from '../../store/session';

const FAN_CONTENT_POLICY = 'www.supercell.com/fan-content-policy';
const GLYPH_SOURCE = 'game-icons.net';

export default function SettingsScreen({ navigation }) {
    const { t } = useWords();
    const profile = useProfile();
    const { theme, language } = usePreferences();

    // A role granted from the command line shows without a restart.
    useFocusEffect(useCallback(() => void refreshProfile(), []));

    return (
        <ScreenFrame>
            <AccountPanel />
            {profile?.role === 'curator' && (
                <MenuTile
                    icon="create"
                    tone="teal"
                    title={t('screens.Console')}
                    line={t('settings.consoleLine')}
                    onPress={() => navigation.navigate(SCREEN.console)}
                />
            )}
            <Panel>
                <ChoiceTiles
                    columns={THEMES.length}
                    label={t('settings.theme')}
                    options={THEMES.map((value) => ({
                        value,
                        title: t(`settings.themes.${value}`),
                    }))}
                    value={theme}
                    onChange={(chosen) => choosePreference({ theme: chosen })}
                />
                <SelectField
                    label={t('settings.language')}
                    options={LANGUAGE_CHOICES.map((value) => ({
                        value,
                        title: LANGUAGE_NAMES[value] ?? t('settings.deviceLanguage'),
                    }))}
                    value={language}
                    onChange={(chosen) => choosePreference({ language: chosen })}
                />
            </Panel>
            <NotificationsPanel />
            <RemoveAdsPanel />
            <YourDataPanel />
            <Panel title={t('settings.unofficial')}>
                <AppText size="small">{t('settings.unofficialLine')}</AppText>
                <ListRow
                    role="link"
                    icon="open-outline"
                    tone="violet"
                    title={t('settings.policy')}
                    detail={FAN_CONTENT_POLICY}
                    onPress={() => openAddress(`https://${FAN_CONTENT_POLICY}`)}
                />
                <ListRow
                    role="link"
                    icon="open-outline"
                    tone="violet"
                    title={t('armies.glyphCredit')}
                    detail={`${GLYPH_SOURCE}, CC BY 3.0`}
                    onPress={() => openAddress(`https://${GLYPH_SOURCE}/about.html`)}
                />
            </Panel>
            {profile && <DeleteAccountButton />}
        </ScreenFrame>
    );
}
