export default function RemindersScreen() {
    return null;
}
