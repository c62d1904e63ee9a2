import { loadedOnDemand } from '../app/loadedOnDemand';
import Spinner from '../ui/Spinner';

export default loadedOnDemand(() => import('./OwnBaseList'), <Spinner />);
