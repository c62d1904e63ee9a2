export default function ArmyBuilderScreen() {
    return null;
}
