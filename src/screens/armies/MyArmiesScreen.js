export default function MyArmiesScreen() {
    return null;
}
