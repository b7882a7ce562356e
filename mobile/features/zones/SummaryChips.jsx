import { router } from 'expo-router';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { spacing } from '../../constants/theme';
import { useHubSelector } from '../../hooks/useHubSelector';
import { useNetwork } from '../../hooks/useNetwork';
import { LinkChip } from '../networks/LinkChip';
import { listSummaryChips } from './resourceGroups';

export function SummaryChips() {
    const { getPath } = useNetwork();
    const chips = useHubSelector('resources', listSummaryChips);

    return (
        <Row gap={spacing.small} isWrapping>
            <LinkChip />
            {chips.map(({ name, title, ...chip }) => (
                <Chip
                    key={name}
                    {...chip}
                    aria-label={`${title}: ${chip.label}`}
                    onPress={() => router.push(getPath(`groups/${name}`))}
                />
            ))}
        </Row>
    );
}
