import { View } from 'react-native';

import { MEDALS_LIMIT, seasonsToSave } from '../../../core/medals/forecast.js';
import { CALCULATORS } from '../../constants/tools';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import Meter from '../ui/Meter';
import NumberStepper from '../ui/NumberStepper';
import Panel from '../ui/Panel';

const STEP = 50;

export default function SavingPanel({ inputs, perSeason, onEdit }) {
    const { t } = useWords();
    const { held, goal } = inputs;
    const saving = seasonsToSave({ held, goal, perSeason });
    const { tone } = CALCULATORS.medals;

    function explain() {
        if (goal === 0) return t('medals.saving.prompt');
        if (!saving) return t('medals.saving.never');
        if (saving.seasons === 0) return t('medals.saving.reached');
        return t('medals.saving.sum', { ...saving, perSeason });
    }

    return (
        <Panel title={t('medals.saving.title')}>
            {['held', 'goal'].map((name) => (
                <NumberStepper
                    key={name}
                    label={t(`medals.saving.${name}`)}
                    value={inputs[name]}
                    max={MEDALS_LIMIT}
                    step={STEP}
                    onChange={(value) => onEdit({ [name]: value })}
                />
            ))}
            {goal > 0 && <Meter share={held / goal} tone={tone} />}
            <View aria-live="polite" style={{ gap: GAP.tiny }}>
                {saving?.seasons > 0 && (
                    <AppText size="title" tone={tone}>
                        {t('medals.saving.seasons', { count: saving.seasons })}
                    </AppText>
                )}
                <AppText size="small" tone="soft">
                    {explain()}
                </AppText>
            </View>
        </Panel>
    );
}
