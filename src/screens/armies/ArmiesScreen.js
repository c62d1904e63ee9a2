export default function ArmiesScreen() {
    return null;
}
