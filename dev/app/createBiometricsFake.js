/** Records each prompt in `promptMessages`, and passes the check until `setResult(false)`. */
export function createBiometricsFake() {
    const promptMessages = [];
    let isSuccessful = true;
    return {
        promptMessages,
        isAvailable: async () => true,
        async authenticate(promptMessage) {
            promptMessages.push(promptMessage);
            return isSuccessful;
        },
        setResult(result) {
            isSuccessful = result;
        },
    };
}
