export default function NotificationsPanel() {
    return null;
}
