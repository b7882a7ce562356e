import { createStore } from 'zustand';

/** A system permission. A request changes an 'undetermined' status to the prompt's answer, 'granted' by default. */
export function createPermissionFake(initialStatus = 'undetermined') {
    const store = createStore(() => ({ status: initialStatus, promptAnswer: 'granted' }));
    const getStatus = () => store.getState().status;
    return {
        store,
        getStatus,
        async requestPermission() {
            if (getStatus() === 'undetermined') {
                store.setState(({ promptAnswer }) => ({ status: promptAnswer }));
            }
            return getStatus();
        },
        controls: {
            setPermission: (status) => store.setState({ status }),
            setPromptAnswer: (promptAnswer) => store.setState({ promptAnswer }),
        },
    };
}
