export default function ArmyCheckScreen() {
    return null;
}
