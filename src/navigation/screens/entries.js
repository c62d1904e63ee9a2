// The three kinds of row in the screen table.
import { loadedOnDemand } from '../../components/app/loadedOnDemand';
import Spinner from '../../components/ui/Spinner';

/** A screen that is in the first download on web. */
export const upFront = (name, path, component, more) => ({ name, path, component, ...more });

export const onDemand = (name, path, load, more) =>
    upFront(name, path, loadedOnDemand(load, <Spinner />), more);

export const forCurators = (name, path, load) =>
    onDemand(name, `console${path}`, load, { isForCurators: true });
