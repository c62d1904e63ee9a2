export default function HeroEquipmentScreen() {
    return null;
}
