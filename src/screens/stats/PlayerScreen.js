export default function PlayerScreen() {
    return null;
}
