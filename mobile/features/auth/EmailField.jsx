import { Mail } from '../../components/icons';
import { TextField } from '../../components/TextField';

export function EmailField(fieldProps) {
    return (
        <TextField
            isLabelHidden
            name="email"
            label="E-mail"
            placeholder="E-mail"
            icon={Mail}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            textContentType="username"
            {...fieldProps}
        />
    );
}
