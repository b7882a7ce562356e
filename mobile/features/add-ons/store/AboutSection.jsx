import { HISTORY_ARCHIVE_ID } from '@ingle/domain/add-ons/catalogue';
import { router } from 'expo-router';
import { Cloud, Router, Send, Smartphone } from '../../../components/icons';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { colors } from '../../../constants/theme';
import { useNetwork } from '../../../hooks/useNetwork';
import { formatCount } from '../../../utils/formatText';

function describeDeliveries({ intervalHours, history: { dayCount } }) {
    const content = dayCount > 0 ? `${formatCount(dayCount, 'day')} of history` : 'current readings';
    return `Gets ${content} every ${formatCount(intervalHours, 'hour')}, and when you ask`;
}

function getRuntimeRow(addOn) {
    return {
        cloud: { icon: Cloud, title: `Runs on ${addOn.publisher}’s servers`, subtitle: describeDeliveries(addOn) },
        gateway: { icon: Router, title: 'Runs on your gateway', subtitle: 'Nothing goes to Ingle’s cloud' },
        phone: { icon: Smartphone, title: 'Runs on this phone', subtitle: 'What you type never leaves it' },
    }[addOn.runtime];
}

export function AboutSection({ addOn }) {
    const { getPath } = useNetwork();
    // The archive's files are its log.
    const hasLog = addOn.installation && addOn.id !== HISTORY_ARCHIVE_ID;
    return (
        <>
            <SectionHeader title="How it works" />
            <ListGroup>
                {!addOn.isUnlisted && <ListRow color={colors.statusInfo} {...getRuntimeRow(addOn)} />}
                {hasLog && (
                    <ListRow
                        icon={Send}
                        title="What it was sent"
                        subtitle="An exact copy of each recent delivery"
                        onPress={() => router.push(getPath(`add-on/${addOn.id}/log`))}
                    />
                )}
            </ListGroup>
        </>
    );
}
