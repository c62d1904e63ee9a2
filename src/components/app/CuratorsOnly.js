// The console's screens have addresses, so anyone can arrive at one. The server refuses them too.
import { useWords } from '../../hooks/useWords';
import { useProfile } from '../../store/session';
import Placeholder from '../ui/Placeholder';
import ScreenFrame from '../ui/ScreenFrame';

export default function CuratorsOnly({ children }) {
    const { t } = useWords();
    if (useProfile()?.role === 'curator') return children;
    return (
        <ScreenFrame>
            <Placeholder icon="lock-closed" title={t('errors.curatorsOnly')} />
        </ScreenFrame>
    );
}
