// The download, offered in passing, as after an import. With no picture waiting it is not there.
import { usePictureDownloads } from '../../hooks/usePictureDownloads';
import DownloadPanel from './DownloadPanel';

export default function PictureOffer() {
    const { query, toggle } = usePictureDownloads();
    return query.data?.waiting > 0 && <DownloadPanel progress={query.data} toggle={toggle} />;
}
