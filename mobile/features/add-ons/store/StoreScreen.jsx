import { ADD_ON_CATEGORIES } from '@ingle/domain/add-ons/documents';
import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { Blocks, KeyRound } from '../../../components/icons';
import { ListGroup } from '../../../components/ListGroup';
import { PillGroup } from '../../../components/PillGroup';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { TabHeader } from '../../../components/TabHeader';
import { useNetwork } from '../../../hooks/useNetwork';
import { joinDetails } from '../../../utils/formatText';
import { ConnectionBanner } from '../../networks/ConnectionBanner';
import { PlanLimitNotice } from '../../plans/PlanLimitNotice';
import { CATEGORY_APPEARANCES } from '../addOnAppearance';
import { useAddOns } from '../useAddOns';
import { AddOnRow } from './AddOnRow';
import { PrivacyBanner } from './PrivacyBanner';

const CATEGORY_OPTIONS = [
    { value: null, label: 'All' },
    ...ADD_ON_CATEGORIES.map((value) => ({ value, label: CATEGORY_APPEARANCES[value].label })),
];

function AddOnSection({ title, addOns, children }) {
    if (addOns.length === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader title={title} />
            {children}
            <ListGroup>
                {addOns.map((addOn) => (
                    <AddOnRow key={addOn.id} addOn={addOn} />
                ))}
            </ListGroup>
        </>
    );
}

function AddOnList({ addOns }) {
    const { isStale } = useNetwork();
    if (addOns.length === 0) {
        return (
            <EmptyState
                icon={Blocks}
                isInactive
                title="No add-ons here yet"
                message={
                    isStale ? 'The store loads when this phone is back online.' : 'New ones appear here by themselves.'
                }
            />
        );
    }
    return (
        <>
            <AddOnSection title="Installed" addOns={addOns.filter(({ installation }) => installation)} />
            <AddOnSection title="In the store" addOns={addOns.filter(({ installation }) => !installation)}>
                <PlanLimitNotice limitName="addOns" />
            </AddOnSection>
            <PrivacyBanner />
        </>
    );
}

/** The Add-ons tab. A member can browse it, but cannot read what is installed. */
export function StoreScreen() {
    const { network, isOwner } = useNetwork();
    const addOns = useAddOns();
    const [category, setCategory] = useState(null);
    const installedCount = addOns.filter(({ installation }) => installation).length;
    const eyebrow = joinDetails(network.name, installedCount > 0 && `${installedCount} installed`);

    return (
        <Screen header={<TabHeader eyebrow={eyebrow} title="Add-ons" />} hasTabBar>
            <PillGroup
                label="Category"
                layout="scroll"
                options={CATEGORY_OPTIONS}
                value={category}
                onChange={setCategory}
            />
            <ConnectionBanner />
            {!isOwner && (
                <Banner
                    icon={KeyRound}
                    title="Only the owner manages add-ons"
                    message="They choose what each one may see. No add-on learns who you are."
                />
            )}
            <AddOnList addOns={addOns.filter((addOn) => category === null || addOn.category === category)} />
        </Screen>
    );
}
