import ArmyDetails from '../../components/armies/ArmyDetails';
import ItemFrame from '../../components/library/ItemFrame';

export default function ArmyDetailScreen({ route }) {
    return (
        <ItemFrame itemType="army" id={route.params.id}>
            {(army) => <ArmyDetails army={army} />}
        </ItemFrame>
    );
}
