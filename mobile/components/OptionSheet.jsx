import { useSheetAction } from '../hooks/useSheetAction';
import { InlineError } from './InlineError';
import { ListGroup } from './ListGroup';
import { RadioRow } from './RadioRow';
import { Sheet } from './Sheet';

export function OptionSheet({ onClose, options, value, onChange, children, ...sheetProps }) {
    const { run, isRunning, errorMessage, closeSheet } = useSheetAction(onChange, onClose);

    return (
        <Sheet onClose={closeSheet} {...sheetProps}>
            <InlineError message={errorMessage} />
            <ListGroup role="radiogroup" aria-label={sheetProps.title}>
                {options.map((option) => (
                    <RadioRow
                        key={String(option.value)}
                        icon={option.icon}
                        title={option.label}
                        subtitle={option.description}
                        isSelected={option.value === value}
                        isDisabled={isRunning}
                        onPress={() => run(option.value)}
                    />
                ))}
            </ListGroup>
            {children}
        </Sheet>
    );
}
