export default function AttentionScreen() {
    return null;
}
