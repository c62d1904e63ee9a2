export default function ReportLink() {
    return null;
}
