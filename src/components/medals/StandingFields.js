// The league and the position, which a player and their clan share.
import { StyleSheet } from 'react-native';

import { POSITIONS } from '../../../core/medals/rules.js';
import { useWords } from '../../hooks/useWords';
import ChoiceTile from '../ui/ChoiceTile';
import Labelled from '../ui/Labelled';
import Row from '../ui/Row';
import LeagueField from './LeagueField';

export default function StandingFields({ inputs, onEdit }) {
    const { t } = useWords();
    return (
        <>
            <LeagueField value={inputs.league} onChange={(league) => onEdit({ league })} />
            <Labelled label={t('medals.position')}>
                <Row wrap role="radiogroup" aria-label={t('medals.position')}>
                    {POSITIONS.map((position) => (
                        <ChoiceTile
                            key={position}
                            option={{
                                title: String(position),
                                label: t('medals.positionNumber', { position }),
                            }}
                            isPicked={position === inputs.position}
                            style={styles.tile}
                            onPress={() => onEdit({ position })}
                        />
                    ))}
                </Row>
            </Labelled>
        </>
    );
}

// Two even rows of four; eight thumb-sized tiles do not fit across a phone.
const styles = StyleSheet.create({ tile: { flexGrow: 1, flexBasis: '21%' } });
