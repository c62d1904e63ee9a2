export default function TranslateScreen() {
    return null;
}
