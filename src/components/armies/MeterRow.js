import { StyleSheet } from 'react-native';

import { measureContents } from '../../../core/armies/contents.js';
import Row from '../ui/Row';
import CapacityMeter from './CapacityMeter';

/** The meters in `names`, less those that neither the hall nor the army has any use for. */
export default function MeterRow({ names, contents, capacity }) {
    const meters = measureContents(contents, capacity.hall);
    return (
        <Row wrap>
            {names
                .filter((name) => capacity[name] > 0 || meters[name].used > 0)
                .map((name) => (
                    <CapacityMeter
                        key={name}
                        name={name}
                        room={capacity[name]}
                        style={styles.meter}
                        {...meters[name]}
                    />
                ))}
        </Row>
    );
}

const styles = StyleSheet.create({ meter: { flexGrow: 1 } });
