export default function MyBases() {
    return null;
}
