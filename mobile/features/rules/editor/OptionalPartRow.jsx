import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { colors } from '../../../constants/theme';
import { useSheet } from '../../../hooks/useSheet';
import { EditorSheetFooter } from '../../scenes/actions/EditorSheetFooter';

/**
 * A row whose sheet adds, edits or removes a part of a rule that is null when absent. The sheet starts from
 * `initialValue` and shows `renderForm(value, setValue)`.
 */
export function OptionalPartRow({
    isPresent,
    initialValue,
    schema,
    sheetTitle,
    sheetSubtitle,
    renderForm,
    onChange,
    ...rowProps
}) {
    const sheet = useSheet();
    const { value, isRemovable, isDirty } = sheet.value ?? {};
    const { data: validValue } = schema.safeParse(value);

    function applyValue(nextValue) {
        onChange(nextValue);
        sheet.close();
    }

    const footer = (
        <EditorSheetFooter
            isValid={Boolean(validValue)}
            onDone={() => applyValue(validValue)}
            onRemove={isRemovable ? () => applyValue(null) : undefined}
        />
    );
    return (
        <View>
            <ListRow
                color={isPresent ? colors.accentText : colors.mutedText}
                onPress={() => sheet.open({ value: initialValue, isRemovable: isPresent })}
                {...rowProps}
            />
            <Sheet {...sheet.sheetProps} title={sheetTitle} subtitle={sheetSubtitle} footer={footer} isDirty={isDirty}>
                {value &&
                    renderForm(value, (nextValue) => sheet.open({ value: nextValue, isRemovable, isDirty: true }))}
            </Sheet>
        </View>
    );
}
