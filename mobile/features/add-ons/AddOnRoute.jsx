import { useLocalSearchParams } from 'expo-router';
import { EmptyState } from '../../components/EmptyState';
import { Blocks } from '../../components/icons';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { goBack } from '../../utils/navigation';
import { useAddOns } from './useAddOns';

/** Renders `screen` with the add-on that the route names, if it exists. */
export function AddOnRoute({ screen: AddOnScreen }) {
    const { addOnId } = useLocalSearchParams();
    const addOn = useAddOns().find(({ id }) => id === addOnId);

    if (addOn) {
        return <AddOnScreen addOn={addOn} />;
    }
    return (
        <Screen header={<PageHeader title="Add-on" />}>
            <EmptyState
                icon={Blocks}
                isInactive
                title="Add-on not found"
                message="It isn’t in the store any more."
                actionLabel="Go back"
                onAction={goBack}
            />
        </Screen>
    );
}
