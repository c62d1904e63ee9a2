// The league and the position, which a player and their clan share.
import { POSITIONS } from '../../../core/war/rules.js';
import { useWords } from '../../hooks/useWords';
import ChoiceTiles from '../ui/ChoiceTiles';
import LeagueField from './LeagueField';

export default function StandingFields({ inputs, onEdit }) {
    const { t } = useWords();
    return (
        <>
            <LeagueField value={inputs.league} onChange={(league) => onEdit({ league })} />
            <ChoiceTiles
                columns={4}
                label={t('medals.position')}
                options={POSITIONS.map((position) => ({
                    value: position,
                    title: String(position),
                    label: t('medals.positionNumber', { position }),
                }))}
                value={inputs.position}
                onChange={(position) => onEdit({ position })}
            />
        </>
    );
}
