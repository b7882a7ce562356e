import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { IconCircle } from '../../components/IconCircle';
import { Blocks, Check, Cloud, Router, ShieldCheck, Smartphone } from '../../components/icons';
import { Note } from '../../components/Note';
import { PageHeader } from '../../components/PageHeader';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';

const STORAGE_LOCATIONS = [
    {
        title: 'On your gateway',
        icon: Router,
        color: colors.statusGood,
        items: [
            'Your devices, their names and their state',
            'Readings for 30 days, and hourly summaries for 2 years',
            'Alerts, the rule log, heating schedules and your home’s location',
        ],
    },
    {
        title: 'On this phone',
        icon: Smartphone,
        color: colors.accentText,
        items: [
            'The private key that your gateway knows it by',
            'A copy of what you last saw, erased when you sign out',
            'The devices of a network that has no gateway',
        ],
    },
    {
        title: 'In Ingle’s cloud',
        icon: Cloud,
        color: colors.statusInfo,
        items: [
            'Your name, e-mail address, settings and phone names',
            'Network and site names, plans, members and their access. Your gateway trusts it to say who is a member.',
            'Zone names, and your scenes and rules as you wrote them',
        ],
    },
    {
        title: 'With add-ons',
        icon: Blocks,
        color: colors.lightingAccent,
        items: ['Only the kinds of readings that the owner allows, with no names, e-mail addresses or location'],
    },
];

export function PrivacyScreen() {
    return (
        <Screen header={<PageHeader title="What is stored where" />}>
            <Banner
                icon={ShieldCheck}
                color={colors.statusGood}
                isTinted
                title="Your home’s data stays at home"
                message="When you’re away, the cloud passes on encrypted messages that only your phone and your gateway can read."
            />
            {STORAGE_LOCATIONS.map(({ title, icon, color, items }) => (
                <Card key={title}>
                    <Row>
                        <IconCircle icon={icon} color={color} />
                        <Column isFlexible>
                            <Text role="heading" aria-level={2} variant="subtitle">
                                {title}
                            </Text>
                        </Column>
                    </Row>
                    <Column gap={spacing.small}>
                        {items.map((item) => (
                            <Note key={item} icon={Check} color={color} textColor={colors.secondaryText}>
                                {item}
                            </Note>
                        ))}
                    </Column>
                </Card>
            ))}
        </Screen>
    );
}
