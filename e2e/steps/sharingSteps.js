import { selectRadio } from './networkSteps.js';

/** Sets the zone or device `name` to `level` ('None', 'View' or 'Control') in the open access sheet. */
export function chooseAccessLevel(page, name, level) {
    return selectRadio(page.getByRole('radiogroup', { name: `Access to ${name}` }), level);
}
