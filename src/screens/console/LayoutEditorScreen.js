export default function LayoutEditorScreen() {
    return null;
}
