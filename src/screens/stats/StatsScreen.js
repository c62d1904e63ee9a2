export default function StatsScreen() {
    return null;
}
