// What a curator may change in approving.
import { useWords } from '../../hooks/useWords';
import CategoryTiles from '../console/CategoryTiles';
import LayoutDetailsFields from '../console/LayoutDetailsFields';
import ToggleRow from '../ui/ToggleRow';
import ArmyWordsFields from './ArmyWordsFields';

export default function ReviewEdits({ name, form, change }) {
    const { t } = useWords();
    return (
        <>
            {form.kind === 'army' && <ArmyWordsFields form={form} change={change} />}
            {form.kind === 'layout' && (
                <>
                    <CategoryTiles
                        label={t('layouts.category')}
                        value={form.category}
                        onChange={(category) => change({ category })}
                    />
                    <LayoutDetailsFields
                        form={{ traits: [], note: '', credit: '', ...form }}
                        change={change}
                        suggestedTitle={name}
                    />
                </>
            )}
            {form.creditName && (
                <ToggleRow
                    label={t('queue.keepCredit', { name: form.creditName })}
                    value={form.keepsCredit ?? true}
                    onChange={(keepsCredit) => change({ keepsCredit })}
                />
            )}
        </>
    );
}
