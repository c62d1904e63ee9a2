export default function ClanScreen() {
    return null;
}
