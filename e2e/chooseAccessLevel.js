/** Sets the zone or device `name` to `level` ('None', 'View' or 'Control') in the open access sheet. */
export function chooseAccessLevel(page, name, level) {
    return page
        .getByRole('radiogroup', { name: `Access to ${name}` })
        .getByRole('radio', { name: level })
        .click();
}
