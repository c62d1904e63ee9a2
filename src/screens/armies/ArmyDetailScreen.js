export default function ArmyDetailScreen() {
    return null;
}
