import { CALCULATORS } from '../../constants/tools';
import { useWords } from '../../hooks/useWords';
import AnswerCard from '../ui/AnswerCard';

export default function BonusCard({ heading, note, payout }) {
    const { t } = useWords();
    const { available, guaranteed, bonusSize, members, medals } = payout;
    const won = available - guaranteed;
    return (
        <AnswerCard
            tone={CALCULATORS.medals.tone}
            label={heading}
            answer={t('medals.clan.bonuses', { count: available })}
            lines={[
                note,
                won > 0 && t('medals.clan.bonusSum', { guaranteed, won }),
                t('medals.clan.bonusWorth', { size: bonusSize }),
                members.length > 0 && t('medals.clan.total', { count: medals }),
            ]}
        />
    );
}
