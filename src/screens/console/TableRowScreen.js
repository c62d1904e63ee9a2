export default function TableRowScreen() {
    return null;
}
