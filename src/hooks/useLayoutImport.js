// An import's three steps: choose what to read, see the preview, and add it.
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { DEFAULT_CATEGORY } from '../../core/import/labels.js';
import { curationCalls } from '../api/curation';
import { pickDocument } from '../lib/pickers';
import { showFailure } from '../store/toasts';
import { useLeaveGuard } from './useConfirm';
import { useShelfChange } from './useConsole';

// `map` holds the curator's choice for each of the file's categories, and `dates` their order.
const FIRST_OPTIONS = {
    category: DEFAULT_CATEGORY,
    state: 'published',
    map: new Map(),
    dates: null,
};

const asQuery = ({ map, ...options }) => ({
    ...options,
    map: Array.from(map, ([theirs, ours]) => `${theirs}=${ours}`).join('\n'),
});

export function useLayoutImport() {
    const [pasted, setPasted] = useState('');
    const [options, setOptions] = useState(FIRST_OPTIONS);

    const previewing = useMutation({
        mutationFn: (content) => curationCalls.importLayouts(content, { preview: true }),
    });
    const content = previewing.variables;
    const importing = useShelfChange('layout', {
        mutationFn: () => curationCalls.importLayouts(content, asQuery(options)),
        onSuccess: () => content === pasted && setPasted(''),
    });
    useLeaveGuard(pasted.trim() !== '');

    return {
        pasted,
        setPasted,
        options,
        changeOptions: (changes) => setOptions({ ...options, ...changes }),
        previewing,
        importing,
        /** The preview, then the result; nothing until a file or text has been read. */
        report: importing.data ?? previewing.data,
        fileName: content?.name,
        previewPasted: () => previewing.mutate(pasted),
        previewFile: () =>
            pickDocument().then((file) => file && previewing.mutate(file), showFailure),
        startOver() {
            setOptions(FIRST_OPTIONS);
            previewing.reset();
            importing.reset();
        },
    };
}
