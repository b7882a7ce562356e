import { useState } from 'react';
import { IconButton } from './IconButton';
import { Search, X } from './icons';
import { InputField } from './InputField';

export function SearchField({ label, onChangeText, ...inputProps }) {
    const [text, setText] = useState('');

    function changeText(nextText) {
        setText(nextText);
        onChangeText(nextText);
    }

    return (
        <InputField
            label={label}
            isLabelHidden
            placeholder={label}
            icon={Search}
            value={text}
            onChangeText={changeText}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            trailing={
                text !== '' && <IconButton variant="plain" icon={X} label="Clear" onPress={() => changeText('')} />
            }
            {...inputProps}
        />
    );
}
