export default function PotionsScreen() {
    return null;
}
