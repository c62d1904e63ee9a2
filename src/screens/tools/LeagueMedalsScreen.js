export default function LeagueMedalsScreen() {
    return null;
}
