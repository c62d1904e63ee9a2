export default function RemoveAdsPanel() {
    return null;
}
