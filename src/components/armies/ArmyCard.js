export default function ArmyCard() {
    return null;
}
export const ARMY_CARD_WIDTH = 280;
