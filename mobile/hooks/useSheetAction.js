import { getErrorMessage } from '../utils/errorMessages';
import { useAsyncAction } from './useAsyncAction';

/** Runs a sheet's action and then closes the sheet. After a failure the sheet stays open to show `errorMessage`. */
export function useSheetAction(action, onClose) {
    const { run, isRunning, error, clearError } = useAsyncAction(async (...args) => {
        await action(...args);
        onClose();
    });

    function closeSheet() {
        clearError();
        onClose();
    }

    return { run, isRunning, errorMessage: error && getErrorMessage(error), closeSheet };
}
