export default function ConsoleShelfScreen() {
    return null;
}
