export default function ArmyEditorScreen() {
    return null;
}
