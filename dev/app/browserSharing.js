import { showToast } from '@ingle/mobile/utils/toast';

/** Stands in for the share sheet: text goes to the clipboard, and a file is downloaded. */
export const browserSharing = {
    async shareText(text) {
        await navigator.clipboard.writeText(text);
        showToast('Copied. On a phone this opens the share sheet.');
    },

    async shareFile({ fileName, mimeType, text }) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
        link.download = fileName;
        link.click();
        URL.revokeObjectURL(link.href);
    },
};
