// One address for all that goes to the library. Its parameter says what is being sent.
import { OWN_BASES } from '../../../core/bases/ownBaseKind.js';
import { OWN_ARMIES } from '../../../core/records/ownArmyKind.js';
import NotFound from '../../components/app/NotFound';
import ArmySendForm from '../../components/submissions/ArmySendForm';
import LayoutSendForm from '../../components/submissions/LayoutSendForm';
import ScreenshotSendForm from '../../components/submissions/ScreenshotSendForm';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder';
import ScreenFrame from '../../components/ui/ScreenFrame';
import { useShelfItem } from '../../hooks/useItems';
import { useRecord } from '../../hooks/useRecords';

function ScreenshotFor({ layoutId }) {
    const { query, item } = useShelfItem('layout', layoutId);
    if (item) return <ScreenshotSendForm layout={item} />;
    if (query.error?.isMissing) return <NotFound />;
    return (
        <ScreenFrame>
            <QueryPlaceholder query={query} />
        </ScreenFrame>
    );
}

export default function SubmitScreen({ route }) {
    const { layoutId, armyId, baseId } = route.params ?? {};
    const army = useRecord(OWN_ARMIES, armyId);
    const base = useRecord(OWN_BASES, baseId);

    if (layoutId) return <ScreenshotFor layoutId={layoutId} />;
    if (armyId) return army ? <ArmySendForm army={army} /> : <NotFound />;
    return <LayoutSendForm base={base} />;
}
