export default function ReminderWatch() {
    return null;
}
