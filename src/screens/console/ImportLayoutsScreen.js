export default function ImportLayoutsScreen() {
    return null;
}
