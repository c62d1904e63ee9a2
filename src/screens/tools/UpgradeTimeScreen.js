export default function UpgradeTimeScreen() {
    return null;
}
