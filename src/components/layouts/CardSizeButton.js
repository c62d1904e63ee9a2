import { useWords } from '../../hooks/useWords';
import { themedStyles } from '../../hooks/useTheme';
import { useBrowsing } from '../../store/browsing';
import IconAction from '../ui/IconAction';

/** Switches between the grid and large cards, and shows the one that it leads to. */
export default function CardSizeButton() {
    const { t } = useWords();
    const styles = useStyles();
    const isLarge = useBrowsing((browsing) => browsing.showsLargeCards);
    return (
        <IconAction
            icon={isLarge ? 'grid-outline' : 'image-outline'}
            tone="violet"
            label={t(isLarge ? 'layouts.smallCards' : 'layouts.largeCards')}
            style={styles.button}
            onPress={() => useBrowsing.setState({ showsLargeCards: !isLarge })}
        />
    );
}

const useStyles = themedStyles((theme) => ({
    button: { height: 'auto', alignSelf: 'stretch', backgroundColor: theme.tones.violet.soft },
}));
