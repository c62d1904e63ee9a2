export default function AdSlot() {
    return null;
}
